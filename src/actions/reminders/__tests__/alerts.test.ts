import { addItem } from '@/actions/items';
import { changeSettings } from '@/actions/settings';
import { addDays } from '@/core/days';
import { BLANK_ITEM } from '@/core/item';
import { readReminder } from '@/repositories/reminders/rows';
import { addReminder } from '@/testing/reminders/fill';
import { arrivalsUntil, press } from '@/testing/reminders/phoneSteps';
import { createTestPhone } from '@/testing/reminders/testPhone';

import { cancelContract } from '../cancelling';
import { completeReminder, snoozeReminder } from '../progress';
import { syncNotifications } from '../syncing';

let phone;
beforeEach(async () => {
  phone = await createTestPhone('ios', { now: '2027-01-06T12:00' });
});

const get = (id) => phone.app.db.read((sql) => readReminder(sql, id));
const enter = (fields) => addItem(phone.app, { ...BLANK_ITEM, name: 'Thing', ...fields });
const daysUntil = async (day) =>
  (await arrivalsUntil(phone, `${day}T23:59`)).map((each) => each.slice(-11, -6)).join(' ');

describe('reminding again until it is done', () => {
  const remind = (fields) => addReminder(phone.app, { untilDone: true, ...fields });

  test('comes daily for 7 days', async () => {
    await remind();
    expect(await daysUntil('2027-03-01')).toBe('01-07 01-08 01-09 01-10 01-11 01-12 01-13 01-14');
  });

  test('gives way to the next occurrence, and ends with Done', async () => {
    const id = await remind({ repeat: 'weekly', weekdays: ['thu', 'sat'] });
    await syncNotifications(phone.app);
    await phone.waitUntil('2027-01-11T10:00');
    const monday = phone.system.delivered.at(-1);
    expect(monday.notice.body).toMatch(/^Still to do since Jan 9, 2027/);
    await press(phone, monday, 'done');
    expect((await get(id)).dueAt).toBe('2027-01-14T09:00');
    expect(await daysUntil('2027-01-15')).toBe('01-07 01-08 01-09 01-10 01-11 01-14 01-15');
  });

  test('adds nothing to a daily chore', async () => {
    await remind({ repeat: 'daily' });
    expect(await daysUntil('2027-01-09')).toBe('01-07 01-08 01-09');
  });

  test('rests during a snooze, and goes on after it', async () => {
    await snoozeReminder(phone.app, await get(await remind()), '2027-01-20T18:00');
    expect(await daysUntil('2027-03-01')).toBe('01-20 01-21 01-22 01-23 01-24 01-25 01-26 01-27');
  });

  test('gets only the places that first alerts leave, and the status says from when on', async () => {
    await remind();
    await addReminder(phone.app, { day: '2027-06-01', repeat: 'daily', times: '59' });
    expect(await syncNotifications(phone.app)).toMatchObject({
      firstUnarmed: null,
      firstUnarmedAgain: '2027-01-10T09:00',
    });
    expect(await daysUntil('2027-05-31')).toBe('01-07 01-08 01-09');
  });

  test('is not crowded out by repeats that are years away', async () => {
    await remind({ repeat: 'weekly', every: '2' });
    expect((await syncNotifications(phone.app)).firstUnarmed > '2028-01-06').toBe(true);
    expect(await daysUntil('2027-01-09')).toBe('01-07 01-08 01-09');
  });
});

describe('lead times', () => {
  test('are those of each kind, and follow Settings', async () => {
    await enter({ returnBy: '2027-02-20', warrantyEnd: '2027-06-30' });
    expect(await daysUntil('2027-02-28')).toBe('02-17 02-19');
    await changeSettings(phone.app, { alertDays: { warranty: [90, 7, 0] } });
    expect(await daysUntil('2027-12-31')).toBe('04-01 06-23 06-30');
  });

  test('decide which deadlines of a day a notification speaks of', async () => {
    await enter({ name: 'Kettle', returnBy: '2027-01-20' });
    await enter({ name: 'Drill', warrantyEnd: '2027-01-20' });
    expect(await arrivalsUntil(phone, '2027-02-01T00:00')).toEqual([
      'Kettle 2027-01-17T09:00',
      '2 deadlines are coming up 2027-01-19T09:00',
    ]);
  });

  test('of a year reach past any number of nearer deadlines', async () => {
    await changeSettings(phone.app, { alertDays: { contract: [365] } });
    for (let day = 0; day < 120; day += 1) await enter({ expiryDate: addDays('2027-06-01', day) });
    await enter({ contractEnd: '2028-01-10' });
    expect(await daysUntil('2027-01-31')).toBe('01-10');
  });
});

describe('a contract that renews', () => {
  let id;
  beforeEach(async () => {
    const terms = { renewalMonths: 6, noticeAmount: 1, noticeUnit: 'months' };
    id = `${await enter({ contractEnd: '2027-05-31', ...terms })}:contract`;
  });

  test('is announced before each last day to cancel, with the app closed', async () => {
    await syncNotifications(phone.app);
    await phone.waitUntil('2028-04-15T00:00');
    const { delivered } = phone.system;
    expect(delivered.map(({ notice }) => `${notice.moment.slice(0, 10)} ${notice.body}`)).toEqual([
      '2027-03-31 Last day to cancel Apr 30, 2027',
      '2027-04-29 Last day to cancel Apr 30, 2027',
      '2027-09-30 Last day to cancel Oct 30, 2027',
      '2027-10-29 Last day to cancel Oct 30, 2027',
      '2028-03-31 Last day to cancel Apr 30, 2028',
    ]);
    await syncNotifications(phone.app);
    await press(phone, delivered.splice(0).at(-1), 'done');
    expect(await daysUntil('2028-12-31')).toBe('09-30 10-29');
  });

  test('takes a reminder set before its end into later terms, where Done applies', async () => {
    const { itemId } = await get(id);
    const lead = { itemId, leadKind: 'contract', leadUnit: 'weeks' };
    const pay = await addReminder(phone.app, { title: 'Pay', ...lead });
    await completeReminder(phone.app, await get(pay));
    await syncNotifications(phone.app);
    await phone.waitUntil('2028-05-25T00:00');
    const own = phone.system.delivered.filter(({ notice }) => notice.title === 'Pay');
    expect(own.map(({ meantFor }) => meantFor)).toEqual(['2027-11-23T09:00', '2028-05-24T09:00']);
    await press(phone, own[1], 'done');
    expect(await get(pay)).toMatchObject({ dueAt: '2028-05-24T09:00', done: true });
  });

  test('is silent for one term after Done', async () => {
    await completeReminder(phone.app, await get(id));
    expect(await daysUntil('2027-12-31')).toBe('09-30 10-29');
  });

  test('has only its end announced once it is cancelled', async () => {
    await syncNotifications(phone.app);
    await cancelContract(phone.app, id);
    expect(await daysUntil('2029-12-31')).toBe('05-01 05-30');
  });
});

test('the week that the manual works through', async () => {
  const remind = (title, clock, fields) => addReminder(phone.app, { title, clock, ...fields });
  await remind('Pills', '08:00', { repeat: 'daily' });
  await remind('Bins', '19:00', { repeat: 'weekly', weekdays: ['tue', 'fri'] });
  const fern = await remind('Fern', '10:00', { repeat: 'daily', every: '3', times: '3' });
  await snoozeReminder(phone.app, await get(fern), '2027-01-11T18:00');
  await remind('Insurer', '09:30', { day: '2027-01-11', untilDone: true });
  await enter({ name: 'Kettle', returnBy: '2027-01-12' });
  await enter({ name: 'Drill', warrantyEnd: '2027-02-08' });
  await syncNotifications(phone.app);
  expect(phone.system.alarmCount()).toBe(16);

  const week = [];
  for (let day = 1; day <= 7; day += 1) {
    await phone.waitUntil(`${addDays('2027-01-06', day)}T23:59`);
    week.push(phone.system.delivered.splice(0).map(({ notice }) => notice.title));
  }
  expect(week).toEqual([
    ['Pills'],
    ['Pills', 'Bins'],
    ['Pills', '2 deadlines are coming up'],
    ['Pills'],
    ['Pills', 'Kettle', 'Insurer', 'Fern'],
    ['Pills', 'Insurer', 'Bins'],
    ['Pills', 'Insurer', 'Fern'],
  ]);
});
