import { deleteItems } from '@/actions/deleting/deleteItems';
import { addItem, duplicateItem, editItem } from '@/actions/items';
import { buyPremium, checkEntitlement } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { BLANK_ITEM } from '@/core/item';
import { PremiumNeeded } from '@/core/refusal';
import { inputOf } from '@/core/reminders/input';
import { localTimeAt } from '@/core/reminders/localTime';
import { snoozeChoices } from '@/core/reminders/progress';
import { FIRST_ROWS } from '@/core/reminders/dueGroups';
import { ALL_REMINDERS, countDue, listDueGroups } from '@/repositories/reminders/listing';
import {
  deleteAllReminders,
  portableReminder,
  readPortableReminders,
  writePortableReminders,
} from '@/repositories/reminders/portable';
import { readReminder, refreshReminderKeys } from '@/repositories/reminders/rows';
import { createTestContext } from '@/testing/context';
import { addReminder } from '@/testing/reminders/fill';

import { deleteReminder, saveReminder } from '../editing';
import {
  applyResponse,
  completeReminder,
  skipOccurrence,
  snoozeReminder,
  undoChange,
} from '../progress';
import { keepNotificationsInSync, syncNotifications } from '../syncing';

let app;
beforeEach(async () => {
  app = await createTestContext({ premium: true, now: '2027-01-06T12:00' });
});

const item = (fields) => ({ ...BLANK_ITEM, name: 'Drill', ...fields });
const get = (id) => app.db.read((sql) => readReminder(sql, id));
const edit = async (id, changes) =>
  saveReminder(app, { ...inputOf(await get(id)), ...changes }, id);
async function pending() {
  await syncNotifications(app);
  return (await app.notifier.pending()).filter(({ id }) => id !== 'refill');
}
const armed = async (count) => (await pending()).slice(0, count).map(({ at }) => localTimeAt(at));
async function waitUntil(time) {
  await syncNotifications(app);
  app.clock.set(time);
  return app.notifier.deliverUntil(app.clock.now());
}
async function listed(filter = {}) {
  const groups = await app.db.read((sql) =>
    listDueGroups(sql, { ...ALL_REMINDERS, ...filter }, localTimeAt(app.clock.now()), {
      ...FIRST_ROWS,
      done: 9,
    }),
  );
  return Object.fromEntries(groups.map(({ group, rows }) => [group, rows.map((r) => r.title)]));
}

describe('deadlines', () => {
  const warranty = item({ warrantyEnd: '2027-06-30' });

  test('an item saved five times has each alert once', async () => {
    const id = await addItem(app, warranty);
    for (let save = 0; save < 5; save += 1) {
      await editItem(app, id, warranty);
      await syncNotifications(app);
    }
    expect(await armed()).toEqual(['2027-05-31T09:00', '2027-06-29T09:00']);
    expect(app.notifier.calls.filter((call) => call.includes('deadlines'))).toHaveLength(2);
    expect((await pending())[0]).toMatchObject({
      title: 'Drill',
      body: 'Warranty ends Jun 30, 2027',
    });
  });

  test('they follow edits, duplicates, deletes and the alert time', async () => {
    const id = await addItem(app, warranty);
    await editItem(app, id, item({ name: 'Saw', expiryDate: '2027-01-20' }));
    await changeSettings(app, { alertTime: '07:15' });
    expect(await armed()).toEqual(['2027-01-19T07:15']);
    const copy = await duplicateItem(app, id);
    expect(await pending()).toMatchObject([{ title: '2 deadlines are coming up', subject: null }]);
    await deleteItems(app, [id]);
    expect(await pending()).toMatchObject([
      { title: 'Saw', subject: { reminderId: `${copy}:expiry` } },
    ]);
    await deleteItems(app, [copy]);
    expect(await pending()).toEqual([]);
  });

  test('a shared notification names the nearest three and counts the rest', async () => {
    for (const name of ['A', 'B', 'C'])
      await addItem(app, item({ name, contractEnd: '2027-02-08' }));
    await addItem(app, item({ name: '<img src=x> & "5\'"', expiryDate: '2027-01-10' }));
    expect((await pending())[0].body.split('\n')).toEqual([
      '<img src=x> & "5\'": Expires Jan 10, 2027',
      'A: Contract ends Feb 8, 2027',
      'B: Contract ends Feb 8, 2027',
      'and 1 more',
    ]);
  });

  test('a date entered in the past is done, and one that passes is overdue', async () => {
    await addItem(app, item({ name: 'Old', warrantyEnd: '2027-01-05' }));
    await addItem(app, item({ name: 'Milk', expiryDate: '2027-01-06' }));
    expect(await listed()).toEqual({ today: ['Milk'], done: ['Old'] });
    expect(await app.db.read((sql) => countDue(sql, '2027-01-06'))).toBe(1);
    expect(await pending()).toEqual([]);
    app.clock.set('2027-01-07T00:00');
    expect(await listed()).toEqual({ overdue: ['Milk'], done: ['Old'] });
  });

  test('done silences one until its date changes', async () => {
    const id = await addItem(app, warranty);
    await completeReminder(app, await get(`${id}:warranty`));
    await editItem(app, id, { ...warranty, name: 'Hammer drill' });
    expect(await armed()).toEqual([]);
    await editItem(app, id, item({ warrantyEnd: '2027-07-01' }));
    expect(await armed()).toHaveLength(2);
  });

  test('a snooze adds an alert and takes none away', async () => {
    const id = await addItem(app, item({ expiryDate: '2027-01-10' }));
    await snoozeReminder(app, await get(`${id}:expiry`), '2027-01-13T09:00');
    expect(await armed()).toEqual(['2027-01-09T09:00', '2027-01-13T09:00']);
  });

  test('a later alert time does not repeat what came this morning', async () => {
    await addItem(app, item({ expiryDate: '2027-01-10' }));
    expect(await waitUntil('2027-01-09T10:00')).toHaveLength(1);
    await changeSettings(app, { alertTime: '18:00' });
    expect(await armed()).toEqual([]);
  });
});

describe('custom reminders', () => {
  const monthly = { day: '2027-01-15', repeat: 'monthly' };

  test.each([
    [{ title: '  ' }, 'title'],
    [{ day: '2027-01-05' }, 'day'],
    [{ day: '2027-02-30' }, 'day'],
    [{ day: '2027-01-06', clock: '12:00' }, 'clock'],
    [{ clock: '24:00' }, 'clock'],
    [{ repeat: 'daily', every: '0' }, 'every'],
    [{ repeat: 'daily', endsOn: '2027-01-06' }, 'endsOn'],
    [{ leadKind: 'contract' }, 'leadKind'],
    [{ itemId: 'deleted' }, 'itemId'],
  ])('%j is refused at the field %s', (fields, field) =>
    expect(addReminder(app, fields)).rejects.toMatchObject({ field }),
  );

  test('three at the same time all arrive', async () => {
    for (const title of ['A', 'B', 'C']) await addReminder(app, { title });
    const arrived = await waitUntil('2027-01-07T09:00');
    expect(arrived.map(({ title }) => title).sort()).toEqual(['A', 'B', 'C']);
  });

  test('an edit replaces a snooze, and a new title does not', async () => {
    const id = await addReminder(app, { day: '2027-01-06', clock: '17:00' });
    await snoozeReminder(app, await get(id), '2027-01-06T18:00');
    await edit(id, { title: 'Renamed' });
    expect(await armed()).toEqual(['2027-01-06T18:00']);
    await edit(id, { clock: '17:02' });
    expect(await armed()).toEqual(['2027-01-06T17:02']);
  });

  test('a snooze never shifts the series, nor doubles a repeat', async () => {
    const id = await addReminder(app, monthly);
    await snoozeReminder(app, await get(id), '2027-01-16T09:00');
    expect(await armed(2)).toEqual(['2027-01-16T09:00', '2027-02-15T09:00']);
    await snoozeReminder(app, await get(id), '2027-02-15T09:00');
    expect(await armed(2)).toEqual(['2027-02-15T09:00', '2027-03-15T09:00']);
  });

  test('a second early snooze counts from the first', async () => {
    const id = await addReminder(app, monthly);
    await snoozeReminder(app, await get(id), '2027-01-22T09:00');
    const { times } = snoozeChoices(await get(id), app.clock.now(), '09:00');
    expect(times.day).toBe('2027-01-23T09:00');
  });

  test('either spelling of an umlaut finds the other, also with keys made anew', async () => {
    await addReminder(app, { title: 'Kühlschrank' });
    await addReminder(app, { title: 'Kuehlbox' });
    await app.db.write(async (sql) => {
      await sql.run("UPDATE reminders SET textKey = 'by older rules'");
      await refreshReminderKeys(sql);
    });
    for (const text of ['kuehl', 'KÜHL']) expect((await listed({ text })).week).toHaveLength(2);
  });

  test('editing the time in February keeps a series on the 31st', async () => {
    const id = await addReminder(app, { ...monthly, day: '2027-01-31' });
    await skipOccurrence(app, await get(id));
    await edit(id, { clock: '10:00' });
    expect(await armed(2)).toEqual(['2027-02-28T10:00', '2027-03-31T10:00']);
    expect((await get(id)).history).toEqual([]);
  });

  test('done early completes one occurrence, once, and can be undone', async () => {
    const shown = await get(await addReminder(app, monthly));
    const change = await completeReminder(app, shown);
    await expect(completeReminder(app, shown)).rejects.toThrow('has changed');
    expect(await armed(1)).toEqual(['2027-02-15T09:00']);
    expect(change.after.history).toEqual(['2027-01-06T12:00']);
    await undoChange(app, change);
    expect(await get(shown.id)).toEqual(shown);
    expect(await armed(1)).toEqual(['2027-01-15T09:00']);
  });

  test('missed occurrences are one row, and done moves to the next one ahead', async () => {
    const id = await addReminder(app, { ...monthly, title: 'Rent', endsOn: '2027-05-15' });
    await waitUntil('2027-04-20T08:00');
    expect(await listed()).toEqual({ overdue: ['Rent'] });
    await completeReminder(app, await get(id));
    expect(await armed()).toEqual(['2027-05-15T09:00']);
    await completeReminder(app, await get(id));
    expect(await listed()).toEqual({ done: ['Rent'] });
  });

  test('a series counted from completion starts again on the day it is done', async () => {
    const id = await addReminder(app, { ...monthly, every: '3', fromCompletion: true });
    expect(await armed()).toEqual(['2027-01-15T09:00']);
    await waitUntil('2027-03-12T20:00');
    await completeReminder(app, await get(id));
    expect(await armed()).toEqual(['2027-06-12T09:00']);
    await skipOccurrence(app, await get(id));
    expect(await armed()).toEqual(['2027-09-12T09:00']);
  });

  test('one set before a deadline follows it, outlives it, and goes with the item', async () => {
    const itemId = await addItem(app, item({ contractEnd: '2027-05-31' }));
    const id = await addReminder(app, { itemId, leadKind: 'contract', leadAmount: '3' });
    expect((await get(id)).dueAt).toBe('2027-02-28T09:00');
    await completeReminder(app, await get(id));
    await editItem(app, itemId, item({ contractEnd: '2028-05-31' }));
    expect(await get(id)).toMatchObject({ dueAt: '2028-02-29T09:00', done: false });
    await editItem(app, itemId, item());
    expect(await armed()).toEqual(['2028-02-29T09:00']);
    await deleteItems(app, [itemId]);
    expect(await armed()).toEqual([]);
  });

  test('the list is narrowed by kind, and by title or item in any case and accent', async () => {
    const itemId = await addItem(app, item({ name: 'Machine', warrantyEnd: '2027-01-13' }));
    await addReminder(app, { title: 'Descale 100%', itemId, day: '2027-01-14' });
    await editItem(app, itemId, item({ name: 'Café machine', warrantyEnd: '2027-01-13' }));
    expect(await listed({ text: ' CAFE ' })).toEqual({
      week: ['Café machine'],
      later: ['Descale 100%'],
    });
    expect(await listed({ text: '% cafe' })).toEqual({ later: ['Descale 100%'] });
    expect(await listed({ text: 'Wed, Jan 13, 2027' })).toEqual({ week: ['Café machine'] });
    expect(await listed({ text: '14 jan' })).toEqual({ later: ['Descale 100%'] });
    expect(await listed({ source: 'warranty' })).toEqual({ week: ['Café machine'] });
  });
});

describe('answers to a notification', () => {
  const answer = async (action, notice) => (await applyResponse(app, { action, notice })).change;

  test('each applies once, to the occurrence that it was sent for', async () => {
    const id = await addReminder(app, { repeat: 'daily' });
    const [thursday, friday] = await waitUntil('2027-01-08T09:30');
    expect((await answer('done', thursday)).after.dueAt).toBe('2027-01-08T09:00');
    expect(await answer('done', thursday)).toBeNull();
    expect(await answer('snooze', thursday)).toBeNull();
    await answer('snooze', friday);
    app.clock.advance(600_000);
    expect(await answer('snooze', friday)).toBeNull();
    const [snoozed] = await waitUntil('2027-01-08T10:30');
    await answer('done', snoozed);
    expect(await get(id)).toMatchObject({ dueAt: '2027-01-09T09:00', snoozedUntil: null });
  });

  test('one for a reminder that was moved or deleted since is ignored', async () => {
    const id = await addReminder(app, {});
    const [notice] = await waitUntil('2027-01-07T09:00');
    await edit(id, { day: '2027-02-01' });
    expect(await answer('done', notice)).toBeNull();
    await deleteReminder(app, id);
    expect(await applyResponse(app, { action: 'open', notice })).toEqual({
      reminder: null,
      change: null,
    });
  });
});

test('without Premium nothing is armed or added, and what exists can be finished', async () => {
  const [a, b, c] = [
    await addReminder(app, {}),
    await addReminder(app, {}),
    await addReminder(app, {}),
  ];
  await addItem(app, item({ expiryDate: '2027-01-10' }));
  expect(await armed()).toHaveLength(4);
  app.billing.lapse();
  await checkEntitlement(app);
  expect((await syncNotifications(app)).access).toBe('needsPremium');
  expect(await app.notifier.pending()).toEqual([]);
  await expect(edit(c, { title: 'New' })).rejects.toBeInstanceOf(PremiumNeeded);
  await completeReminder(app, await get(a));
  await deleteReminder(app, b);
  await buyPremium(app);
  expect(await armed()).toHaveLength(2);
});

test('a write starts a pass by itself, and a broken notifier does not fail it', async () => {
  const stop = keepNotificationsInSync(app);
  const idle = () => new Promise((resolve) => setImmediate(resolve));
  await addReminder(app, {});
  await idle();
  expect(await app.notifier.pending()).toHaveLength(1);
  app.notifier.pending = () => Promise.reject(new Error('broken'));
  await expect(addReminder(app, {})).resolves.toEqual(expect.any(String));
  expect(await syncNotifications(app)).toMatchObject({ access: 'unknown', failed: true });
  stop();
});

test('the portable form brings reminders back, armed once and without those replaced', async () => {
  const id = await addReminder(app, { title: 'Kept', repeat: 'yearly', endsOn: '2028-06-01' });
  await completeReminder(app, await get(id));
  const kept = await get(id);
  const { reminders, next } = await app.db.read((sql) => readPortableReminders(sql, null, 10));
  await addReminder(app, { title: 'Replaced' });
  await syncNotifications(app);
  await app.db.write(async (sql) => {
    await deleteAllReminders(sql);
    await writePortableReminders(
      sql,
      reminders.map((each) => portableReminder.parse(each)),
    );
  });
  expect([await get(id), next]).toEqual([kept, null]);
  expect(await pending()).toMatchObject([{ title: 'Kept' }]);
  expect(portableReminder.safeParse({ ...reminders[0], dueAt: '2028-01-08T09:00' }).success).toBe(
    false,
  );
});
