import { addDays } from '../../days';
import type { Day } from '../../model';
import { weekdayIndex } from '../grid';
import type { Unit } from '../localTime';
import { CALENDAR, dayFrom, later, startFrom, STARTING, UNTIL, type Calendar } from './dates';
import { phrase, type Scanner } from './scanner';
import { DAY_DIGITS, MONTH, THROUGH } from './words';

/** The days that a repeat keeps to. */
export interface Period {
  /** Null if the repeat begins at once. */
  first: Day | null;
  /** Null if there is no such day. */
  last: Day | null;
}

const DAY = `${DAY_DIGITS}(?:st|nd|rd|th)?`;
const FROM = '(?:(?:from|between) (?:the )?)?';
const TO = `(?:${THROUGH}|(?<=between .{1,18}) and )(?:the )?`;
const BETWEEN_DATES = phrase(`between (${CALENDAR}) and (${CALENDAR})`);
const DAYS_OF_MONTH = phrase(
  `${FROM}(?:(${DAY})${TO}(${DAY})(?: of)? (${MONTH})|(${MONTH}) (${DAY})${TO}(${DAY})(?! ${MONTH}))`,
);

/** "From 10 to 17 February" gives "10 February" and "17 February". */
function takeTwoDates(scanner: Scanner): (string | undefined)[] {
  const said = scanner.take(DAYS_OF_MONTH);
  if (!said) return scanner.take(BETWEEN_DATES) ?? [];
  const [from, to, monthAfter, month = monthAfter, first = from, last = to] = said;
  return [`${first} ${month}`, `${last} ${month}`];
}

const within = (name: string): RegExp =>
  phrase(
    [
      `(?<!(?:${STARTING}|${UNTIL}|of) )(?:(?:for|during|all|throughout) )?(this|next) ${name}(?: only)?`,
      `(?:${UNTIL} (?:the )?end of|for the rest of|all) (?:the |this |(next) )?${name}`,
    ].join('|'),
  );

const mondayOf = (day: Day): Day => addDays(day, -weekdayIndex(Date.parse(day)));
const UNITS: Unit[] = ['days', 'weeks', 'months', 'years'];
const NAMED: [pattern: RegExp, unit: Unit, startOf: (day: Day) => Day, daysIn?: number][] = [
  [within('weekend'), 'weeks', mondayOf, 5],
  [within('week'), 'weeks', mondayOf],
  [within('month'), 'months', (day) => `${day.slice(0, 7)}-01`],
  // "All year" means without a season, and sets no end.
  [within('(?<!all )year'), 'years', (day) => `${day.slice(0, 4)}-01-01`],
];

/** "This week", "until the end of next month". Only one longer than the repeat's unit can hold it. */
function takeNamed(scanner: Scanner, today: Day, repeatsBy: Unit): Period | null {
  for (const [pattern, unit, startOf, daysIn = 0] of NAMED) {
    const said = UNITS.indexOf(unit) > UNITS.indexOf(repeatsBy) && scanner.take(pattern);
    if (!said) continue;
    const [isInNext, isUntilNext] = said.map((which = '') => /next/i.test(which));
    const start = later(startOf(today), { amount: isInNext || isUntilNext ? 1 : 0, unit });
    const first = addDays(start, daysIn);
    return {
      first: first > today && !isUntilNext ? first : null,
      last: addDays(later(start, { amount: 1, unit }), -1),
    };
  }
  return null;
}

export function takePeriod(scanner: Scanner, calendar: Calendar, repeatsBy: Unit): Period | null {
  const [from, to] = takeTwoDates(scanner);
  if (!from || !to) return takeNamed(scanner, calendar.today, repeatsBy);
  const first = startFrom(from, calendar).day;
  return { first, last: first && dayFrom(to, { ...calendar, today: first }).day };
}
