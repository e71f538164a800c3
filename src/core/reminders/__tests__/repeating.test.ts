import fc from 'fast-check';

import { asUtc, occurrencesBetween, textOf } from '@/testing/reminders/calendar';
import { agendaWith, customReminder, firstInstants } from '@/testing/reminders/scheduleCases';
import { setZone } from '@/testing/reminders/zone';

import { DAY, instantOf, instantOfWall, MINUTE, toWall } from '../localTime';
import { WEEKDAYS } from '../model';
import { planAlerts } from '../planner';
import { asDelivered, cyclesLater } from '../repeating';

const someZone = fc.constantFrom(
  'Europe/Dublin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'America/Vancouver',
);
const someCycle = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');
const halfHours = (min, max) =>
  fc.integer({ min: min * 48, max: max * 48 }).map((n) => n * 30 * MINUTE);

afterEach(() => setZone());

test('triggers and one-offs together give exactly the series, wherever it stands', () => {
  const someSeries = fc.record({
    anchor: halfHours(0, 800).map((span) => textOf(Date.UTC(2027, 0) + span)),
    repeat: someCycle,
    every: fc.constantFrom(1, 1, 1, 2, 3, 5, 6, 7, 12),
    weekdays: fc.option(fc.subarray([...WEEKDAYS], { minLength: 1 })),
    monthDay: fc.constantFrom(null, null, 'last', 30),
  });
  fc.assert(
    fc.property(someZone, someSeries, halfHours(-40, 40), (zone, series, sinceStart) => {
      setZone(zone);
      const start = asUtc(series.anchor);
      const now = start + sinceStart;
      const all = occurrencesBetween(customReminder(series), start, start + 1500 * DAY).map(textOf);
      const expected = all
        .map((time) => new Date(time).getTime())
        .filter((at) => at > now)
        .slice(0, 50);
      const reminder = customReminder({ ...series, dueAt: all[0] ?? series.anchor });
      const armed = { now, held: new Map(), records: new Map() };
      const { alerts } = planAlerts(agendaWith([reminder]), armed, 50, Infinity);
      expect(firstInstants(alerts, expected.length)).toEqual(expected);
    }),
  );
});

test('a delivery is taken for its own occurrence, however late and wherever it is answered', () => {
  const delivery = fc.record({
    repeats: someCycle,
    moment: halfHours(0, 27).map((span) => textOf(Date.UTC(2027, 2) + span)),
    cycles: fc.nat(300),
    minutesLate: fc.nat(60),
    cameBeforeJourney: fc.boolean(),
  });
  fc.assert(
    fc.property(someZone, someZone, delivery, (home, away, { repeats, moment, ...came }) => {
      setZone(home);
      const notice = { at: instantOf(moment), moment, repeats, subject: { occurrence: moment } };
      const wall = cyclesLater(toWall(moment), repeats, came.cycles);
      if (!came.cameBeforeJourney) setZone(away);
      const deliveredAt = instantOfWall(wall) + came.minutesLate * MINUTE;
      setZone(away);
      expect(asDelivered(notice, deliveredAt).subject.occurrence).toBe(textOf(wall));
    }),
  );
});
