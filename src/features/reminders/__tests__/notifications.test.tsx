import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buyPremium } from '@/actions/premium';
import { syncNotifications } from '@/actions/reminders/syncing';
import { changeSettings } from '@/actions/settings';
import { addDays, dayAt } from '@/core/days';
import { DAY } from '@/core/reminders/localTime';
import { openApp } from '@/providers/openApp';
import { readReminder } from '@/repositories/reminders/rows';
import { fill } from '@/testing/fill';
import { addReminder } from '@/testing/reminders/fill';

const { system } = jest.requireMock('expo-notifications');

const PATIENTLY = { timeout: 20_000 };
let app;
let itemId;
let reminderId;
let aboutItem;
let aboutReminder;

beforeAll(async () => {
  app = await openApp();
  await changeSettings(app, { onboarded: true });
  await buyPremium(app);
  [itemId] = await fill(app, [{ name: 'Drill', warrantyEnd: addDays(dayAt(Date.now()), 10) }]);
  reminderId = await addReminder(app, { title: 'Bins' });
  await syncNotifications(app);
  await system.runUntil(Date.now() + 11 * DAY);
  [aboutReminder, aboutItem] = system.delivered;
});

test('a tap that starts the app opens the item, and Done on a notification is applied', async () => {
  system.respond(aboutItem);
  renderRouter('app');
  await waitFor(() => expect(screen).toHavePathname(`/item/${itemId}`), PATIENTLY);

  await act(async () => system.respond(aboutReminder, 'done'));
  await screen.findByText('Undo', {}, PATIENTLY);
  expect(await app.db.read((sql) => readReminder(sql, reminderId))).toMatchObject({ done: true });
});

test('with permission denied the tab leads to the system’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  system.grant = 'denied';
  renderRouter('app', { initialUrl: '/reminders' });
  fireEvent.press(await screen.findByText('Open settings', {}, PATIENTLY));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
