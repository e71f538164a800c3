import { readItem } from '@/repositories/items';
import { readReminder } from '@/repositories/reminders/rows';
import { readTotals } from '@/repositories/totals';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { namesFor } from '@/testing/inventory';

import { duplicateItem, editItem } from '../items';
import { endLoan, lendItem } from '../lending';
import { markAsGone } from '../ownership';
import { buyPremium } from '../premium';
import { syncNotifications } from '../reminders/syncing';

const LOAN = { lentTo: 'Jörg Müller', dueBack: '2027-01-20' };
const TO_MUELLER = { conditions: [{ subject: 'lentTo', op: 'contains', value: 'MUELLER' }] };

let app, id, unlent;
const item = (itemId = id) => app.db.read((sql) => readItem(sql, itemId));
const deadline = () => app.db.read((sql) => readReminder(sql, `${id}:loan`));
async function alertDays() {
  await syncNotifications(app);
  const notices = (await app.notifier.pending()).filter((notice) => notice.id !== 'refill');
  return notices.map(({ moment }) => moment.slice(0, 10));
}

beforeEach(async () => {
  app = await createTestContext({ now: '2027-01-06T12:00' });
  const drill = { name: 'Drill', location: 'Garage', currentValueMinor: 4000 };
  [id] = await fill(app, [drill, { name: 'Saw' }]);
  unlent = await item();
  await lendItem(app, id, { ...LOAN, lentTo: ' Jörg  Müller ' });
});

test('a lent item keeps its place and value, and is found by who has it', async () => {
  expect(await item()).toEqual({ ...unlent, ...LOAN });
  expect(await app.db.read(readTotals)).toEqual({ count: 2, totalMinor: 4000 });
  expect(await namesFor(app, { text: 'jorg' })).toEqual(['Drill']);
  expect(await namesFor(app, TO_MUELLER)).toEqual(['Drill']);
});

test('with Premium, alerts come 3 days and 1 day before, until it is returned', async () => {
  expect(await alertDays()).toEqual([]);
  await buyPremium(app);
  expect(await alertDays()).toEqual(['2027-01-17', '2027-01-19']);
  await endLoan(app, id);
  expect(await item()).toEqual(unlent);
  expect(await deadline()).toBeNull();
  expect(await alertDays()).toEqual([]);
  expect(await namesFor(app, { text: 'jorg' })).toEqual([]);
});

test('an overdue loan is still overdue after its return is undone', async () => {
  app.clock.set('2027-02-01T12:00');
  await (await endLoan(app, id)).undo();
  expect(await item()).toMatchObject(LOAN);
  expect(await deadline()).toMatchObject({ done: false });
});

test('giving a lent item away ends its loan', async () => {
  await markAsGone(app, await item(), 'givenAway', '2027-01-06');
  expect(await item()).toMatchObject({ goneReason: 'givenAway', lentTo: null, dueBack: null });
  expect(await deadline()).toBeNull();
});

test('an edit and a backup keep the loan, and a duplicate does not', async () => {
  await editItem(app, id, { ...unlent, brand: 'Lumo' });
  expect(await item()).toMatchObject({ ...LOAN, brand: 'Lumo' });
  expect(await item(await duplicateItem(app, id))).toMatchObject({ lentTo: null, dueBack: null });
  const other = await createTestContext({ now: '2027-01-06T12:00' });
  await restore(other, await backUp(app));
  expect(await contentsOf(other)).toEqual(await contentsOf(app));
  expect(await namesFor(other, TO_MUELLER)).toEqual(['Drill']);
});

test.each([
  [{ lentTo: ' ' }, 'lentTo'],
  [{ lentTo: 'x'.repeat(121) }, 'lentTo'],
  [{ dueBack: '2027-02-30' }, 'dueBack'],
])('%j is refused at its field', async (change, field) => {
  await expect(lendItem(app, id, { ...LOAN, ...change })).rejects.toMatchObject({ field });
  expect(await item()).toMatchObject(LOAN);
});
