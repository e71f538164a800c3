import { addItem, editItem } from '@/actions/items';
import { BLANK_ITEM } from '@/core/item';
import { lastDayGone } from '@/core/reminders/renewal';
import { readItem } from '@/repositories/items';
import { readReminder } from '@/repositories/reminders/rows';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { addReminder } from '@/testing/reminders/fill';

import { changeAlertDays } from '../alertDays';
import { cancelContract } from '../cancelling';
import { completeReminder } from '../progress';
import { syncNotifications } from '../syncing';

const NOW = '2027-01-06T12:00';
const YEARLY = { contractEnd: '2027-12-31', renewalMonths: 12, noticeAmount: 3 };

let app;
let itemId;
beforeEach(async () => {
  app = await createTestContext({ premium: true, now: NOW });
});

const add = async (fields) =>
  (itemId = await addItem(app, { ...BLANK_ITEM, name: 'Gym', ...fields }));
const item = () => app.db.read((sql) => readItem(sql, itemId));
const edit = async (changes) => editItem(app, itemId, { ...(await item()), ...changes });
const get = (id) => app.db.read((sql) => readReminder(sql, id));
const deadline = (kind = 'contract') => get(`${itemId}:${kind}`);
async function alerts(count) {
  await syncNotifications(app);
  const notices = (await app.notifier.pending()).filter(({ id }) => id !== 'refill');
  return notices.slice(0, count).map(({ moment }) => moment.slice(0, 10));
}
/** The last day to cancel, and the item's contract end. */
async function openedAt(time) {
  app.clock.set(time);
  await syncNotifications(app);
  return [(await deadline()).dueAt.slice(0, 10), (await item()).contractEnd];
}

test('alerts count back from each last day to cancel, and Done silences one term', async () => {
  await add(YEARLY);
  expect(await alerts(4)).toEqual(['2027-08-31', '2027-09-29', '2028-08-31', '2028-09-29']);
  await completeReminder(app, await deadline());
  await edit({ name: 'Pool' });
  expect(await alerts(2)).toEqual(['2028-08-31', '2028-09-29']);
});

test('a contract rolls on with the reminders set before it, and back after a wrong clock', async () => {
  await add(YEARLY);
  const id = await addReminder(app, { itemId, leadKind: 'contract', leadAmount: '4' });
  expect(await openedAt('2027-09-30T23:00')).toEqual(['2027-09-30', '2027-12-31']);
  expect(await openedAt('2027-10-01T00:00')).toEqual(['2028-09-30', '2027-12-31']);
  expect(await openedAt('2030-01-01T00:00')).toEqual(['2030-09-30', '2030-12-31']);
  expect((await get(id)).dueAt).toBe('2030-08-31T09:00');
  expect(await openedAt(NOW)).toEqual(['2027-09-30', '2027-12-31']);
});

test('terms are counted from the end that was entered, until another is', async () => {
  await add({ contractEnd: '2025-10-31', renewalMonths: 1, noticeAmount: 2, noticeUnit: 'weeks' });
  expect(await openedAt('2027-02-01T08:00')).toEqual(['2027-02-14', '2027-02-28']);
  await edit({ name: 'Pool' });
  expect(await openedAt('2027-03-01T08:00')).toEqual(['2027-03-17', '2027-03-31']);
  await edit({ contractEnd: '2029-03-31' });
  expect(await openedAt('2027-03-02T08:00')).toEqual(['2029-03-17', '2029-03-31']);
});

test.each([
  [NOW, '2027-12-31'],
  ['2027-10-01T08:00', '2028-12-31'],
])('cancelled at %s, it ends on %s for good, unless that is undone', async (time, end) => {
  await add(YEARLY);
  await completeReminder(app, await deadline());
  await openedAt(time);
  const before = await deadline();
  const { undo } = await cancelContract(app, before.id, time.slice(0, 10));
  expect(await deadline()).toMatchObject({ dueAt: `${end}T23:59`, term: null, done: false });
  expect(await item()).toMatchObject({ contractEnd: end, renewalMonths: null });
  await undo();
  expect([await deadline(), await item()]).toMatchObject([before, YEARLY]);
});

test.each([
  [YEARLY, '2027-09-30', '2027-10-01'],
  [{ ...YEARLY, noticeAmount: null }, '2027-12-31', '2028-01-02'],
])(
  'notice that was given in time counts when it is entered late',
  async (terms, lastDay, today) => {
    await add(terms);
    expect(lastDayGone(await deadline(), lastDay)).toBeNull();
    await openedAt(`${today}T08:00`);
    expect(lastDayGone(await deadline(), today)).toBe(lastDay);
    await cancelContract(app, `${itemId}:contract`, lastDay);
    expect(await item()).toMatchObject({ contractEnd: '2027-12-31', renewalMonths: null });
  },
);

test('without a renewal, a notice period counts only while it can still be kept', async () => {
  await add({ contractEnd: '2027-05-31', noticeAmount: 3 });
  expect(await alerts()).toEqual(['2027-01-29', '2027-02-27']);
  await edit({ noticeAmount: 6 });
  expect(await alerts()).toEqual(['2027-05-01', '2027-05-30']);
});

test('a return has alerts 3 days and 1 day before, unless the owner chooses others', async () => {
  await add({ returnBy: '2027-01-20' });
  expect(await alerts()).toEqual(['2027-01-17', '2027-01-19']);
  await changeAlertDays(app, 'return', [0, 7]);
  await changeAlertDays(app, 'warranty', [5]);
  expect(await alerts()).toEqual(['2027-01-13', '2027-01-20']);
  for (const days of [[], [1, 2, 3, 5], [366]]) {
    await expect(changeAlertDays(app, 'return', days)).rejects.toThrow('Choose 1 to 3');
  }
});

test('what a clock a year ahead took for past opens again, and what the owner did stays done', async () => {
  await add({ warrantyEnd: '2027-03-01' });
  await completeReminder(app, await deadline('warranty'));
  app.clock.set('2028-01-06T12:00');
  await edit({ expiryDate: '2027-06-30' });
  expect((await deadline('expiry')).done).toBe(true);
  await restore(app, await backUp(app));
  app.clock.set(NOW);
  expect(await alerts()).toEqual(['2027-05-31', '2027-06-29']);
  expect(await deadline('expiry')).toMatchObject({ done: false, pastWhenEntered: false });
});

test('a backup holds terms, lead times and every part of a rule', async () => {
  await add({ ...YEARLY, contractEnd: '2020-12-31', returnBy: '2027-01-20' });
  await completeReminder(app, await deadline());
  await changeAlertDays(app, 'contract', [60, 7]);
  const extras = { months: [4, 5], times: '9', notes: 'Part\nAX-12', untilDone: true };
  await addReminder(app, { ...extras, repeat: 'weekly', weekdays: ['tue', 'fri'] });
  await addReminder(app, { repeat: 'monthly', monthDay: { nth: -1, weekday: 'sun' } });
  const other = await createTestContext({ now: NOW });
  await restore(other, await backUp(app));
  expect(await contentsOf(other)).toEqual(await contentsOf(app));
});
