import fc from 'fast-check';
import moment from 'moment';

import {
  agendaWith,
  customReminder,
  firstInstants,
  plannedInstants,
} from '@/testing/reminders/scheduleCases';
import { setZone } from '@/testing/reminders/zone';

import { DAY, fromWall, instantOf, MINUTE, toWall } from '../localTime';
import { planAlerts } from '../planner';
import { anHourAfter } from '../progress';
import { passedSince, REPEAT_UNITS, upcoming } from '../series';

afterEach(() => setZone());

const after = '2030-01-01T00:00:00Z';
const minutes = (instants) => instants.map((instant) => instant.slice(0, 16)).join(' ');

test.each([
  [
    'a month end',
    'UTC',
    '2030-03-31T08:00',
    'monthly',
    1,
    '2030-03-31T08:00 2030-04-30T08:00 2030-05-31T08:00',
  ],
  [
    'a leap day',
    'UTC',
    '2024-02-29T08:00',
    'yearly',
    1,
    '2030-02-28T08:00 2031-02-28T08:00 2032-02-29T08:00',
  ],
  [
    'a skipped hour',
    'Europe/Paris',
    '2030-03-30T02:20',
    'daily',
    1,
    '2030-03-30T01:20 2030-03-31T01:20 2030-04-01T00:20',
  ],
  [
    'a doubled hour',
    'Europe/Paris',
    '2030-10-26T02:20',
    'daily',
    1,
    '2030-10-26T00:20 2030-10-27T00:20 2030-10-28T01:20',
  ],
  [
    'a skipped half hour',
    'Australia/Lord_Howe',
    '2030-10-06T02:10',
    'weekly',
    2,
    '2030-10-05T15:40 2030-10-19T15:10 2030-11-02T15:10',
  ],
  [
    'a skipped midnight',
    'America/Havana',
    '2030-03-09T00:00',
    'daily',
    1,
    '2030-03-09T05:00 2030-03-10T05:00 2030-03-11T04:00',
  ],
  [
    'an old series',
    'Asia/Kathmandu',
    '1999-01-31T12:00',
    'monthly',
    3,
    '2030-01-31T06:15 2030-04-30T06:15 2030-07-31T06:15',
  ],
])('a series keeps its rule across %s', (_, zone, start, repeat, every, expected) => {
  expect(minutes(plannedInstants({ zone, start, repeat, every, after, count: 3 }))).toBe(expected);
});

test('a deadline is announced 30 days and 1 day before, and only ahead of now', () => {
  const alerts = (deadline) =>
    minutes(plannedInstants({ zone: 'Europe/Paris', deadline, time: '09:00', after }));
  expect(alerts('2030-04-15')).toBe('2030-03-16T08:00 2030-04-14T07:00');
  expect(alerts('2030-01-10')).toBe('2030-01-09T08:00');
  expect(alerts('2030-01-01')).toBe('');
});

test('around a clock change, what is ahead is judged by the instant', () => {
  const next = (start, from) =>
    minutes(
      plannedInstants({ zone: 'Europe/Paris', start, repeat: 'daily', after: from, count: 1 }),
    );
  // 03:10 on the clock, and the skipped 02:20 has yet to come.
  expect(next('2030-03-01T02:20', '2030-03-31T01:10:00Z')).toBe('2030-03-31T01:20');
  // 02:10 for the second time, and 02:20 has already been.
  expect(next('2030-03-01T02:20', '2030-10-27T01:10:00Z')).toBe('2030-10-28T01:20');
});

test('a snooze of an hour never ends at once when the clocks go back', () => {
  setZone('Europe/Paris');
  const now = Date.parse('2030-10-27T00:20:00Z');
  expect(instantOf(anHourAfter(now))).toBeGreaterThanOrEqual(now + 60 * MINUTE);
});

test('a series agrees with counting every occurrence from its start', () => {
  const zones = ['America/Santiago', 'Australia/Lord_Howe', 'Europe/Dublin', 'Pacific/Chatham'];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 0, max: 1500 * 48 }),
      fc.constantFrom(...Object.keys(REPEAT_UNITS)),
      fc.integer({ min: 1, max: 14 }),
      fc.integer({ min: -50 * 48, max: 400 * 48 }),
      (zone, halfHours, repeat, every, elapsed) => {
        setZone(zone);
        const anchor = fromWall(Date.UTC(2027, 0) + halfHours * 30 * MINUTE);
        const now = toWall(anchor) + elapsed * 30 * MINUTE;
        const counted = [];
        let passed = 0;
        for (let n = 0; counted.length < 4; n += 1) {
          const time = moment
            .utc(anchor)
            .add(n * every, REPEAT_UNITS[repeat])
            .format('YYYY-MM-DDTHH:mm');
          if (time <= fromWall(now)) passed += 1;
          if (new Date(time).getTime() > now) counted.push(new Date(time).getTime());
        }
        const series = customReminder({ anchor, repeat, every });
        expect(upcoming(series, now, 4).map(instantOf)).toEqual(counted);
        expect(passedSince(series, anchor, fromWall(now)).count).toBe(passed);
      },
    ),
  );
});

describe('when not everything fits', () => {
  const now = new Date('2030-01-01T12:00').getTime();
  const dayAfter = (days) => fromWall(Date.UTC(2030, 0, 1) + days * DAY).slice(0, 10);
  const daily = customReminder({
    anchor: '2030-01-02T08:00',
    repeat: 'daily',
    endsOn: '2039-12-31',
  });
  const plan = (reminders, deadlineDays) =>
    planAlerts(
      agendaWith(reminders, deadlineDays),
      { now, held: new Map(), records: new Map() },
      62,
    );

  test('a daily reminder with an end leaves room for both alerts of a warranty a year away', () => {
    const { alerts, firstUnarmed } = plan([daily], ['2031-01-31']);
    expect(alerts).toHaveLength(62);
    expect(alerts.slice(-2).map((alert) => alert.moment)).toEqual([
      '2031-01-01T09:00',
      '2031-01-30T09:00',
    ]);
    expect(firstUnarmed).toBe(`${dayAfter(61)}T08:00`);
  });

  test('far-off dates leave room for the repeats of the coming two weeks', () => {
    const days = Array.from({ length: 100 }, (_, index) => dayAfter(200 + index));
    const { alerts, firstUnarmed } = plan([daily], days);
    expect(alerts.filter(({ reminder }) => reminder)).toHaveLength(14);
    expect(firstUnarmed).toBe(`${dayAfter(15)}T08:00`);
  });

  test('everything before the first unarmed moment is armed', () => {
    const someSeries = fc.record({
      start: fc.integer({ min: 1, max: 400 }),
      repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly'),
    });
    fc.assert(
      fc.property(fc.array(someSeries, { maxLength: 90, size: 'max' }), (all) => {
        const reminders = all.map(({ start, repeat }, id) =>
          customReminder({ id: String(id), anchor: `${dayAfter(start)}T10:00`, repeat }),
        );
        const { alerts, firstUnarmed } = plan(reminders, []);
        const gaps = reminders.flatMap((reminder) => {
          const own = alerts.filter((alert) => alert.reminder === reminder);
          // Beside six weekly triggers, each one-off is a week further on.
          const count = 7 * (own.length + 9);
          const armed = new Set(firstInstants(own, count));
          return upcoming(reminder, now, count).filter((time) => !armed.has(instantOf(time)));
        });
        expect(alerts.length).toBeLessThanOrEqual(62);
        expect(firstUnarmed).toBe(gaps.sort()[0] ?? null);
      }),
      { numRuns: 25 },
    );
  });
});
