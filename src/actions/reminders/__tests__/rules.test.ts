import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { inputOf } from '@/core/reminders/input';
import { nextTimes } from '@/core/reminders/progress';
import { readReminder } from '@/repositories/reminders/rows';
import { restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { addReminder } from '@/testing/reminders/fill';

import { saveReminder } from '../editing';
import { completeOnDay, completeReminder, skipOccurrence } from '../progress';

let app;
let id;
beforeEach(async () => {
  app = await createTestContext({ premium: true, now: '2027-01-06T12:00' });
});

const get = () => app.db.read((sql) => readReminder(sql, id));
const add = async (fields) => (id = await addReminder(app, fields));
const edit = async (changes) => saveReminder(app, { ...inputOf(await get()), ...changes }, id);
const finish = async () => completeReminder(app, await get());
const coming = async () =>
  nextTimes(await get(), app.clock.now(), 4).map((time) => time.slice(5, 10));
const QUARTERLY = { repeat: 'monthly', every: '3', fromCompletion: true };

test.each([
  [{ repeat: 'weekly' }],
  [{ repeat: 'weekly', weekdays: ['thu', 'fri'] }],
  [QUARTERLY],
  [{}],
])('an overdue %j stays overdue when only its time is changed', async (rule) => {
  await add(rule);
  app.clock.set('2027-01-09T12:00');
  await edit({ clock: '18:00' });
  expect((await get()).dueAt).toBe('2027-01-07T18:00');
});

test('a series on the 31st stays there through edits made in February', async () => {
  await add({ day: '2027-01-31', repeat: 'monthly' });
  await finish();
  await edit({ every: '2' });
  await edit({ title: 'Renamed' });
  expect(await coming()).toEqual(['02-28', '04-30', '06-30', '08-31']);
  await edit({ day: '2027-03-28' });
  expect(await coming()).toEqual(['03-28', '05-28', '07-28', '09-28']);
});

test('counted from completion, a past date is when it was last done', async () => {
  await add({ ...QUARTERLY, day: '2026-08-06' });
  expect((await get()).dueAt).toBe('2026-11-06T09:00');
});

test.each([
  [{ day: '2027-01-31' }, ['01-31', '04-30', '07-30', '10-30']],
  [{ months: [5, 6, 7, 8], times: '3' }, ['05-01', '08-01', '05-01']],
])('the preview of %j from completion is what doing each on time gives', async (fields, days) => {
  await add({ ...QUARTERLY, ...fields });
  expect(await coming()).toEqual(days);
  for (const day of days) {
    const { dueAt } = await get();
    expect(dueAt.slice(5, 10)).toBe(day);
    app.clock.set(dueAt);
    await finish();
  }
  expect((await get()).done).toBe('times' in fields);
});

test('an edit neither adds to the number of times nor reopens a series that has run out', async () => {
  await add({ repeat: 'weekly', weekdays: ['tue', 'fri'], times: '3' });
  await skipOccurrence(app, await get());
  await edit({ clock: '19:00' });
  expect(await coming()).toEqual(['01-12', '01-15']);
  await finish();
  await finish();
  await edit({ notes: 'Blue lid' });
  expect(await get()).toMatchObject({ done: true, notes: 'Blue lid' });
  await edit({ times: '2' });
  expect(await coming()).toEqual(['01-19']);
});

test.each([
  [{ repeat: 'yearly', months: [6] }, 'months'],
  [{ repeat: 'daily', times: '0' }, 'times'],
  [{ repeat: 'daily', times: '2', day: '2027-01-01' }, 'times'],
  [{ notes: 'x'.repeat(2001) }, 'notes'],
])('a rule that cannot be kept is refused at its field: %#', (fields, field) =>
  expect(add(fields)).rejects.toMatchObject({ field }),
);

describe('done on an earlier day', () => {
  test('counts from that day, which lies between the last time and today', async () => {
    await add(QUARTERLY);
    await completeOnDay(app, await get(), '2027-01-02');
    expect(await get()).toMatchObject({ dueAt: '2027-04-02T09:00', history: ['2027-01-02T09:00'] });
    for (const day of ['2027-01-07', '2027-01-01', '']) {
      await expect(completeOnDay(app, await get(), day)).rejects.toMatchObject({ field: 'doneOn' });
    }
  });

  test('leaves open what came due after it', async () => {
    await add({ repeat: 'daily' });
    app.clock.set('2027-01-10T12:00');
    await completeOnDay(app, await get(), '2027-01-09');
    expect((await get()).dueAt).toBe('2027-01-10T09:00');
  });
});

test('a reminder in a format 1 backup comes back with its history, and goes on', async () => {
  const entries = unzipSync(readFileSync('src/actions/backup/__tests__/fixtures/format-1.zip'));
  const records = JSON.parse(strFromU8(entries['data/reminders-1.json']));
  const record = records.find(({ repeat }) => repeat === 'monthly');
  Object.assign(record, { anchor: '2026-12-31T09:00', dueAt: '2027-02-28T09:00' });
  record.history = ['2027-01-05T20:00', '2026-12-31T10:00'];
  await restore(
    app,
    zipSync({ ...entries, 'data/reminders-1.json': strToU8(JSON.stringify(records)) }),
  );
  id = record.id;
  expect(await get()).toMatchObject({ ...record, times: null, notes: null, untilDone: false });
  expect(await coming()).toEqual(['02-28', '03-31', '04-30', '05-31']);
});
