import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createGroupAtPath } from '@/actions/groups';
import { buyPremium } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { openApp } from '@/providers/openApp';
import { fillGenerated } from '@/testing/generate';
import { itemsFor } from '@/testing/inventory';
import { addReminder } from '@/testing/reminders/fill';
import { pathOf, ROUTES } from '@/testing/routes';

const PATIENTLY = { timeout: 30_000 };
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENTLY));

let app, ids;
beforeAll(async () => {
  app = await openApp();
  await changeSettings(app, { onboarded: true });
  await buyPremium(app);
  const [item] = await fillGenerated(app, 12);
  const place = await createGroupAtPath(app, 'location', 'House');
  ids = { item, place, reminder: await addReminder(app, { itemId: item }) };
});

test.each(ROUTES)('%s draws, and its reads succeed', async (route) => {
  const path = pathOf(route, ids);
  renderRouter('app', { initialUrl: path });
  await screen.findAllByRole('heading', {}, PATIENTLY);
  await act(() => app.db.read(async () => undefined, { background: true }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen).toHavePathname(path);
  expect(
    screen.queryByText(/Something went wrong|Couldn’t load|Couldn’t open|has been deleted/),
  ).toBeNull();
});

test('an item is typed in, with a day from the system’s picker', async () => {
  renderRouter('app');
  await press('Add item');
  await press('Manual');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Desk lamp');
  await press('More details');
  await press('Warranty end: Not set');
  const lateEvening = new Date(2031, 0, 2, 23, 30);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);
    await press('Done');
  } else {
    await act(async () =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening),
    );
  }
  await press('Save');
  await screen.findByRole('heading', { name: 'Desk lamp' }, PATIENTLY);
  expect(await itemsFor(app, { text: 'desk lamp' })).toMatchObject([{ warrantyEnd: '2031-01-02' }]);
});

test('the filter sheet counts as it goes', async () => {
  renderRouter('app');
  await press('Filters');
  await press('Photo: Any');
  fireEvent.press(screen.getByRole('radio', { name: 'Has one' }));
  await press('Show 0 items');
  await screen.findByText(/Without “Has photo” there are/, {}, PATIENTLY);
});
