import { addItem } from '@/actions/items';
import { checkEntitlement } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { BLANK_ITEM } from '@/core/item';
import { localTimeAt } from '@/core/reminders/localTime';
import { FIRST_ROWS } from '@/core/reminders/dueGroups';
import { ALL_REMINDERS, countDue, listDueGroups } from '@/repositories/reminders/listing';
import { readReminder } from '@/repositories/reminders/rows';
import { createTestPhone } from '@/testing/reminders/testPhone';
import { setZone } from '@/testing/reminders/zone';

import { applyResponse, dismissAlert, snoozeReminder } from '../progress';
import { syncNotifications } from '../syncing';
import { noteSeen } from '../unseen';

let phone;
let drill;

const sync = () => syncNotifications(phone.app);
const get = (id) => phone.app.db.read((sql) => readReminder(sql, id));
async function enter(name, warrantyEnd) {
  const id = await addItem(phone.app, { ...BLANK_ITEM, name, warrantyEnd });
  await sync();
  return `${id}:warranty`;
}
async function launchAt(time) {
  await phone.waitUntil(time);
  phone.relaunch();
  await sync();
}
async function overdue() {
  const groups = await phone.app.db.read((sql) =>
    listDueGroups(sql, ALL_REMINDERS, localTimeAt(phone.clock.now()), FIRST_ROWS),
  );
  const rows = groups.find(({ group }) => group === 'overdue')?.rows ?? [];
  return rows.map(({ title }) => title).sort();
}

afterEach(() => setZone());
beforeEach(async () => {
  setZone('Europe/Berlin');
  phone = await createTestPhone('android', { now: '2027-01-06T12:00' });
  drill = await enter('Drill', '2027-02-08');
});

test.each([
  ['a force-stop', (system) => system.forceStop()],
  ['hibernation', (system) => system.hibernate()],
  ['a phone switched off', (system) => system.reboot(new Date('2027-01-09T11:00').getTime())],
])('an alert lost to %s is overdue at the next launch', async (_, lose) => {
  lose(phone.system);
  await launchAt('2027-01-12T08:00');
  expect(phone.system.delivered).toEqual([]);
  expect(await overdue()).toEqual(['Drill']);
  expect(await phone.app.db.read((sql) => countDue(sql, '2027-01-12'))).toBe(1);
});

test('dismissing it keeps the second alert, which can be unseen in its turn', async () => {
  await launchAt('2027-01-09T09:00');
  await dismissAlert(phone.app, drill);
  await launchAt('2027-02-07T08:59');
  expect(await overdue()).toEqual([]);
  await launchAt('2027-02-07T09:00');
  expect(phone.system.delivered).toHaveLength(2);
  expect(await overdue()).toEqual(['Drill']);
});

test('a lost snooze is overdue too', async () => {
  await snoozeReminder(phone.app, await get(drill), '2027-01-07T18:00');
  phone.system.forceStop();
  await launchAt('2027-01-08T08:00');
  expect(await overdue()).toEqual(['Drill']);
});

test('a tap clears those that its notification spoke of, and no other', async () => {
  await enter('Saw', '2027-02-08');
  await enter('Lamp', '2027-02-09');
  await launchAt('2027-01-11T08:00');
  expect(await overdue()).toEqual(['Drill', 'Lamp', 'Saw']);
  const { notice } = phone.system.delivered[0];
  await applyResponse(phone.app, { action: 'open', notice });
  expect(await overdue()).toEqual(['Lamp']);
});

describe.each([
  ['the alert time moves later', () => changeSettings(phone.app, { alertTime: '18:00' })],
  ['the owner flies west', () => setZone('America/New_York')],
])('when %s', (_, change) => {
  const tap = () =>
    applyResponse(phone.app, { action: 'open', notice: phone.system.delivered[0].notice });

  test.each([
    ['tapped', tap],
    ['dismissed', () => dismissAlert(phone.app, drill)],
  ])('an alert that was %s stays seen', async (_, see) => {
    await launchAt('2027-01-09T09:05');
    await see();
    await change();
    await sync();
    await launchAt('2027-01-09T19:00');
    expect([await overdue(), phone.system.delivered.length]).toEqual([[], 1]);
    await launchAt('2027-02-07T19:00');
    expect(await overdue()).toEqual(['Drill']);
  });

  test('a tap afterwards counts too', async () => {
    await phone.waitUntil('2027-01-09T09:05');
    await change();
    await tap();
    await launchAt('2027-01-09T19:00');
    expect(await overdue()).toEqual([]);
  });

  test('the end of a snooze stays seen', async () => {
    await snoozeReminder(phone.app, await get(drill), '2027-01-07T12:00');
    await sync();
    await launchAt('2027-01-07T12:05');
    await tap();
    await change();
    await sync();
    await launchAt('2027-01-07T19:00');
    expect(await overdue()).toEqual([]);
  });
});

test('a lost alert of a contract’s later term is overdue', async () => {
  await addItem(phone.app, {
    ...BLANK_ITEM,
    name: 'Gym',
    contractEnd: '2027-01-06',
    renewalMonths: 1,
  });
  await sync();
  phone.system.forceStop();
  await launchAt('2027-01-08T08:00');
  expect(await overdue()).toEqual(['Gym']);
});

test('one that came while the app was open is not overdue', async () => {
  const seen = [];
  phone.system.isInForeground = true;
  phone.app.notifier.listen({ onSeen: (notice) => seen.push(notice), onChange() {} });
  await phone.waitUntil('2027-01-09T09:00');
  await noteSeen(phone.app, seen[0]);
  await sync();
  expect(await overdue()).toEqual([]);
});

test('neither is one that was past when entered, or that was never promised', async () => {
  await launchAt('2027-01-07T08:00');
  await phone.waitUntil('2027-01-07T10:00');
  await enter('Saw', '2027-02-06');
  phone.billing.lapse();
  await checkEntitlement(phone.app);
  await sync();
  await launchAt('2027-01-20T08:00');
  expect(await overdue()).toEqual([]);
});

test('a date entered after the day’s alert has come is still told of at the new time', async () => {
  await launchAt('2027-01-09T10:00');
  await changeSettings(phone.app, { alertTime: '18:00' });
  await enter('Saw', '2027-01-10');
  await phone.waitUntil('2027-01-09T18:00');
  expect(phone.system.delivered.map(({ notice }) => notice.body)).toEqual([
    expect.not.stringContaining('Saw'),
    expect.stringContaining('Saw'),
  ]);
});

test('one entered past its alert is not sent when the time moves later, but shows as overdue', async () => {
  await launchAt('2027-01-09T10:00');
  await enter('Saw', '2027-01-10');
  await changeSettings(phone.app, { alertTime: '18:00' });
  await sync();
  await launchAt('2027-01-09T18:00');
  expect(phone.system.delivered).toHaveLength(1);
  expect(await overdue()).toContain('Saw');
});

test('Snooze on an alert that comes during a longer snooze applies, once', async () => {
  await launchAt('2027-02-03T10:00');
  await snoozeReminder(phone.app, await get(drill), '2027-02-10T09:00');
  await sync();
  await phone.waitUntil('2027-02-07T09:10');
  const answer = { action: 'snooze', notice: phone.system.delivered.at(-1).notice };
  const { change } = await applyResponse(phone.app, answer);
  expect(change.after.snoozedUntil).toBe('2027-02-07T10:10');
  expect((await applyResponse(phone.app, answer)).change).toBeNull();
});
