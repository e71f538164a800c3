import fc from 'fast-check';
import moment from 'moment';

import { customReminder } from '@/testing/reminders/scheduleCases';

import { DAY, fromWall, toWall } from '../localTime';
import { MONTHS, NTHS, WEEKDAYS } from '../model';
import { occurrenceFrom, passedSince, timesFrom } from '../series';

const DAYS_TRIED = 900;

/** Whether a day belongs to a rule, by its words and with none of the series' arithmetic. */
function fits(day, start, { repeat, every, weekdays, monthDay, months }) {
  const weekday = WEEKDAYS[day.isoWeekday() - 1];
  const apart = (period, unit) =>
    day.clone().startOf(period).diff(start.clone().startOf(period), unit);
  if (months && !months.includes(day.month() + 1)) return false;
  if (repeat === 'daily') return apart('day', 'days') % every === 0;
  if (repeat === 'weekly') {
    const isChosen = weekdays ? weekdays.includes(weekday) : day.day() === start.day();
    return isChosen && apart('isoWeek', 'weeks') % every === 0;
  }
  const last = day.daysInMonth();
  const nth = monthDay?.nth === -1 && day.date() + 7 > last ? -1 : Math.ceil(day.date() / 7);
  const isChosen = monthDay?.weekday
    ? monthDay.weekday === weekday && monthDay.nth === nth
    : day.date() === Math.min(last, monthDay === 'last' ? 31 : (monthDay ?? start.date()));
  return isChosen && apart('month', 'months') % (every * (repeat === 'yearly' ? 12 : 1)) === 0;
}

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const someRule = fc.record({
  repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
  every: fc.constantFrom(1, 1, 2, 3, 13),
  weekdays: maybe(fc.shuffledSubarray([...WEEKDAYS], { minLength: 1 })),
  monthDay: maybe(
    fc.oneof(
      fc.constantFrom('last', 29, 30, 31),
      fc.record({ nth: fc.constantFrom(...NTHS), weekday: fc.constantFrom(...WEEKDAYS) }),
    ),
  ),
  months: maybe(fc.shuffledSubarray(MONTHS, { minLength: 1 })),
  times: maybe(fc.integer({ min: 1, max: 80 })),
});

test('any rule gives the days that trying each one does', () => {
  const days = fc.nat(DAYS_TRIED);
  fc.assert(
    fc.property(someRule, fc.nat(1500), days, days, (rule, offset, length, elapsed) => {
      const start = moment.utc('2027-01-01T07:30').add(offset, 'days');
      const after = (n) => fromWall(start.valueOf() + n * DAY);
      const series = customReminder({
        ...rule,
        anchor: after(0),
        endsOn: after(length).slice(0, 10),
      });
      const all = Array.from({ length: length + 1 }, (_, n) => after(n))
        .filter((time) => fits(moment.utc(toWall(time)), start, rule))
        .slice(0, rule.times ?? Infinity);

      const ahead = [];
      for (let at = occurrenceFrom(series, toWall(after(elapsed))); at; at = at.next()) {
        ahead.push(fromWall(at.wall));
      }
      expect(ahead).toEqual(all.filter((time) => time >= after(elapsed)));
      const passed = all.filter((time) => time <= after(elapsed));
      if (passed.length === 0) return;
      const latest = passed.at(-1);
      expect(passedSince(series, all[0], after(elapsed))).toEqual({ count: passed.length, latest });
      expect(timesFrom(series, latest)).toBe(rule.times && rule.times - passed.length + 1);
    }),
    { numRuns: 300 },
  );
});

test('a rule that never meets its season has no occurrence', () => {
  const series = customReminder({
    anchor: '2027-01-10T09:00',
    repeat: 'monthly',
    every: 2,
    months: [2],
  });
  expect(occurrenceFrom(series, 0)).toBeNull();
});
