import { checkEntitlement } from '@/actions/premium';
import { addDays } from '@/core/days';
import { DAY, HOUR, instantOf, localTimeAt } from '@/core/reminders/localTime';
import { readReminder } from '@/repositories/reminders/rows';
import { fill } from '@/testing/fill';
import { asUtc } from '@/testing/reminders/calendar';
import { addReminder } from '@/testing/reminders/fill';
import { alertsBetween } from '@/testing/reminders/owed';
import { arrivalsUntil, press } from '@/testing/reminders/phoneSteps';
import { createTestPhone } from '@/testing/reminders/testPhone';
import { readWishes } from '@/testing/reminders/wishes';
import { setZone } from '@/testing/reminders/zone';

import { completeReminder, skipOccurrence, snoozeReminder } from '../progress';
import { syncNotifications } from '../syncing';

const NOW = '2027-01-06T12:00';
const IN_A_YEAR = '2028-01-06T12:00';

let phone;
let system;

async function start(platform, options) {
  setZone('Europe/Berlin');
  phone = await createTestPhone(platform, { now: NOW, ...options });
  ({ system } = phone);
}
const sync = () => syncNotifications(phone.app);
const get = (id) => phone.app.db.read((sql) => readReminder(sql, id));
const timesUntil = async (time) =>
  (await arrivalsUntil(phone, time)).map((each) => each.slice(-11));
async function remind(fields) {
  const id = await addReminder(phone.app, { title: 'Bins', repeat: 'daily', ...fields });
  await sync();
  return id;
}
async function triggers() {
  await sync();
  return (await phone.app.notifier.pending()).flatMap(({ repeats }) => repeats ?? []);
}

afterEach(() => {
  setZone();
  expect(system.misuses).toEqual([]);
});

describe('an iPhone on which the app is not opened for a year', () => {
  const owed = async () =>
    alertsBetween(await readWishes(phone), asUtc(NOW), asUtc(IN_A_YEAR))
      .map(({ moment }) => moment)
      .sort();
  const arrived = () =>
    system.delivered
      .filter(({ notice }) => notice.id !== 'refill')
      .map(({ at }) => localTimeAt(at));

  beforeEach(async () => {
    await start('ios');
    const rhythms = [
      ['daily', '1', [1, 1]],
      ['weekly', '1', [1, 3, 5, 7]],
      ['monthly', '1', [2, 9, 22, 26, 31]],
      ['monthly', '3', [4, 25, 80]],
      ['yearly', '1', [10, 53, 176, 300, 359]],
    ];
    for (const [repeat, every, daysAhead] of rhythms) {
      for (const days of daysAhead)
        await remind({ repeat, every, day: addDays('2027-01-06', days) });
    }
    const ends = Array.from({ length: 12 }, (_, index) => addDays('2027-02-10', index * 27));
    await fill(
      phone.app,
      ends.map((warrantyEnd) => ({ name: 'Thing', warrantyEnd })),
    );
  });

  test('gives every alert of a home with 19 chores and 12 deadlines', async () => {
    expect(await sync()).toMatchObject({ firstUnarmed: null, isEndless: true });
    expect(system.alarmCount()).toBe(52);
    await phone.waitUntil(IN_A_YEAR);
    expect(system.delivered).toHaveLength(2 * 365 + 209 + 60 + 12 + 5 + 24);
    expect(arrived()).toEqual(await owed());
  });

  test('asks a home that does not fit to open it, before the first gap that the tab names', async () => {
    await remind({ every: '2', clock: '20:00' });
    const { firstUnarmed } = await sync();
    await phone.waitUntil(IN_A_YEAR);
    const times = arrived();
    expect((await owed()).find((moment, index) => moment !== times[index])).toBe(firstUnarmed);
    const notice = system.delivered.find(({ notice }) => notice.id === 'refill');
    expect(notice.at).toBe(instantOf(firstUnarmed) - DAY);
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => start(platform));

  test.each([
    [{ repeat: 'weekly', weekdays: ['tue', 'fri'] }, ['weekly', 'weekly']],
    [{ every: '7' }, ['weekly']],
    [{ repeat: 'monthly', day: '2027-01-28' }, ['monthly']],
    [{ repeat: 'monthly', day: '2027-01-31' }, Array(11).fill('yearly')],
    [{ repeat: 'yearly', day: '2024-02-29' }, []],
    [{ repeat: 'monthly', monthDay: { nth: 2, weekday: 'sat' } }, []],
    [{ repeat: 'weekly', every: '2' }, []],
    [{ endsOn: '2040-01-01' }, []],
    [{ times: '999' }, []],
    [{ months: [1, 2] }, []],
    [{ fromCompletion: true }, []],
    [{ day: '2027-02-01' }, []],
    [{ day: '2027-01-08' }, Array(6).fill('weekly')],
  ])('%j takes the repeating triggers %j', async (fields, expected) => {
    await remind(fields);
    expect(await triggers()).toEqual(expected);
  });

  test.each([
    ['Done', completeReminder],
    ['Skip', skipOccurrence],
  ])(
    'after an early %s nothing comes that day, and one trigger returns once it is exact',
    async (_, close) => {
      await close(phone.app, await get(await remind()));
      expect(await timesUntil('2027-01-09T12:00')).toEqual(['01-08T09:00', '01-09T09:00']);
      expect([await triggers(), system.alarmCount()]).toEqual([['daily'], 1]);
      expect(await timesUntil('2027-01-11T12:00')).toEqual(['01-10T09:00', '01-11T09:00']);
    },
  );

  test('a daily chore that is snoozed for a week is quiet until then', async () => {
    const id = await remind();
    await snoozeReminder(phone.app, await get(id), '2027-01-14T09:00');
    expect(await timesUntil('2027-01-15T12:00')).toEqual(['01-14T09:00', '01-15T09:00']);
  });

  test('Done at the end of a snooze also closes the days that it covered', async () => {
    const id = await remind();
    await snoozeReminder(phone.app, await get(id), '2027-01-10T18:00');
    await sync();
    await phone.waitUntil('2027-01-10T18:05');
    await press(phone, system.delivered[0], 'done');
    expect((await get(id)).dueAt).toBe('2027-01-11T09:00');
  });

  test('each week’s buttons apply once and to that week, though the text names no date', async () => {
    const id = await remind({ repeat: 'weekly' });
    await phone.waitUntil('2027-01-22T12:00');
    const [first, second, third] = system.delivered;
    expect(third.notice.body).toMatch(/^9:00\sAM$/);
    await press(phone, first, 'done');
    expect((await get(id)).dueAt).toBe('2027-01-14T09:00');
    await press(phone, second, 'done');
    phone.relaunch();
    await press(phone, second, 'done');
    await press(phone, first, 'snooze');
    expect(await get(id)).toMatchObject({ dueAt: '2027-01-21T09:00', snoozedUntil: null });
    await press(phone, third, 'snooze');
    expect((await timesUntil('2027-01-29T00:00')).slice(3)).toEqual(['01-22T13:00', '01-28T09:00']);
  });

  test('one pressed after a long flight is still for the day on which it came', async () => {
    const id = await remind();
    await phone.waitUntil('2027-01-09T10:00');
    setZone('Pacific/Honolulu');
    await press(phone, system.delivered.at(-1), 'done');
    expect((await get(id)).dueAt).toBe('2027-01-10T09:00');
  });

  test('they stop at the first pass after Premium lapses', async () => {
    await remind();
    phone.billing.lapse();
    await checkEntitlement(phone.app);
    expect([await timesUntil('2027-02-01T00:00'), system.alarmCount()]).toEqual([[], 0]);
  });

  test('one saved seconds before its time comes even if the system is slow to take it', async () => {
    await addReminder(phone.app, { repeat: 'daily', day: '2027-01-06', clock: '12:01' });
    phone.clock.advance(59_000);
    const { schedule } = phone.app.notifier;
    phone.app.notifier.schedule = (notice) => (phone.clock.advance(600), schedule(notice));
    expect(await timesUntil('2027-01-07T13:00')).toEqual(['01-06T12:01', '01-07T12:01']);
  });

  test('what has come is not given again when the app opens after a journey west', async () => {
    await remind();
    await phone.waitUntil('2027-01-07T10:00');
    setZone('America/New_York');
    expect(await timesUntil('2027-01-08T12:00')).toEqual(['01-07T03:00', '01-08T09:00']);
  });

  test.each([null, 'refuse', 'crash'])(
    'what a journey east jumps over is sent at once (fault: %s)',
    async (fault) => {
      await remind({ day: '2027-01-06', clock: '15:00' });
      setZone('Asia/Tokyo');
      await new Promise((ended) => {
        const strike = () => (fault === 'crash' && ended(), fault);
        system.fault = jest.fn().mockReturnValueOnce(null).mockImplementationOnce(strike);
        void sync().then(ended);
      });
      phone.relaunch();
      expect(await timesUntil('2027-01-07T23:59')).toEqual(['01-06T20:00', '01-07T15:00']);
    },
  );
});

describe('Android’s repeats', () => {
  test('give one extra alert when carried west with the app closed', async () => {
    await start('android');
    await remind();
    setZone('America/New_York');
    await phone.waitUntil('2027-01-08T12:00');
    expect(await timesUntil('2027-01-08T12:00')).toEqual([
      '01-07T03:00',
      '01-07T09:00',
      '01-08T09:00',
    ]);
  });

  test.each([
    ['2027-03-26', ['03-27T02:30', '03-28T01:30', '03-28T03:30', '03-29T03:30', '03-30T02:30']],
    ['2027-10-29', ['10-30T02:30', '10-31T02:30', '10-31T02:30', '11-01T02:30', '11-02T02:30']],
  ])('slip at the clock change after %s, and then come right', async (day, expected) => {
    await start('android', { now: `${day}T12:00` });
    await remind({ clock: '02:30' });
    expect(await timesUntil(`${addDays(day, 4)}T12:00`)).toEqual(expected);
  });

  test('keep an alarm that is late when the app starts, unless it is done', async () => {
    await start('android', { lateness: () => HOUR });
    await remind();
    const done = await remind({ title: 'Done' });
    await phone.waitUntil('2027-01-07T09:30');
    phone.relaunch();
    await completeReminder(phone.app, await get(done));
    expect(await arrivalsUntil(phone, '2027-01-07T23:00')).toEqual(['Bins 2027-01-07T10:00']);
  });

  test('that may be late or force-stopped are covered by the notice until a pass can tell', async () => {
    await start('android');
    await remind();
    system.forceStop();
    await phone.waitUntil('2027-01-07T09:30');
    phone.relaunch();
    expect((await sync()).firstUnarmed).toBe('2027-01-08T09:00');
    expect((await phone.app.notifier.pending()).map(({ id }) => id)).toContain('refill');
    await phone.waitUntil('2027-01-07T15:00');
    expect(await timesUntil('2027-01-09T12:00')).toEqual(['01-08T09:00', '01-09T09:00']);
  });

  test('are not in doubt once the notification is in the shade', async () => {
    await start('android');
    await remind();
    await phone.waitUntil('2027-01-07T09:30');
    phone.relaunch();
    expect(await sync()).toMatchObject({ firstUnarmed: null, isInDoubt: false });
  });
});
