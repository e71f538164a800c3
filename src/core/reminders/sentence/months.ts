import { MONTHS, NTHS, type MonthDay } from '../model';
import { INTERVAL } from './repeats';
import { NO_NOUN, phrase, TAKEN, type Scanner } from './scanner';
import {
  DAY_DIGITS,
  EVERY,
  listOf,
  MONTH,
  monthsIn,
  numberOf,
  ORDINAL,
  SEASON,
  seasonStartsIn,
  severalOf,
  stretchOf,
  THROUGH,
  WEEKDAY,
  weekdaysIn,
  type Stretch,
} from './words';

/** A day that is said by its place in a month. */
export interface PlaceInMonth {
  monthDay: MonthDay;
  step?: Stretch;
  months?: number[];
  isNextMonth?: boolean;
}

const MONTHLY: Stretch = { amount: 1, unit: 'months' };
export const YEARLY: Stretch = { amount: 1, unit: 'years' };

const NTH_WEEKDAY = `(?:first|second|third|fourth|1st|2nd|3rd|4th|last|final) (?:${WEEKDAY}|weekend)`;
const EDGE = '(?:(?:last|final|first) day|end|start|beginning|middle)';
const LEAD = `(?<!(?:until|till?|to|through|from|starting)(?: the)? )(?:(?:on|at|by|before|in|due) )?(?:the |(${EVERY}) )?`;

function monthDayOf(words = ''): MonthDay {
  const [weekday] = weekdaysIn(words);
  const [place = ''] = words.toLowerCase().split(' ');
  const isLast = ['last', 'final', 'end'].includes(place);
  const number = place.startsWith('mid') ? 15 : numberOf(place) || 1;
  if (!weekday) return isLast ? 'last' : number;
  return { nth: NTHS.find((nth) => !isLast && nth === number) ?? -1, weekday };
}

const OF_A_PERIOD = phrase(
  `${LEAD}(${NTH_WEEKDAY}|${EDGE}|last|${ORDINAL}(?: day)?) (?:(?:of|in) (?:(the|this|next|a) )?|(?:of |in )?(${EVERY}) (?:(${INTERVAL}) )?)(month|quarter|year)s?(?:(?<!of month|of year)|${NO_NOUN})`,
);
const OF_NAMED_MONTHS = phrase(
  `${LEAD}(?:(${NTH_WEEKDAY}|${EDGE}) (?:of|in) |(mid)[ -])(?:(${EVERY}) )?(${listOf(MONTH)})(?! \\d{4})`,
);
const OF_SEVERAL_MONTHS = phrase(`${LEAD}(${ORDINAL}) of (${severalOf(MONTH)})`);
const SAME_DAY = `(${DAY_DIGITS}(?:st|nd|rd|th)?)`;
const IN_SEVERAL_MONTHS = phrase(
  `(?:on |${EVERY} )(${MONTH} ${SAME_DAY}(?:(?:,|,? and) ${MONTH} \\2)+|${SAME_DAY} ${MONTH}(?:(?:,|,? and) \\3 ${MONTH})+)`,
);
const MONTH_END = phrase(`(?:at |by |(${EVERY}) )month[ -]end`);
const EVERY_NTH = phrase(
  `(?:on )?${EVERY} (?!second)(${NTH_WEEKDAY}|(?=\\d)${ORDINAL}(?! ${MONTH})${NO_NOUN})`,
);

function placeInPeriod(groups: (string | undefined)[]): PlaceInMonth {
  const [everyBefore, place = '', which = '', every = everyBefore, interval, period = ''] = groups;
  const monthDay = monthDayOf(place);
  // "The end of the month" comes once; "the last day of the month" comes every month.
  const comesOnce = !every && (/this|next/i.test(which) || /^(end|start|beg|mid)/i.test(place));
  const isLate = /^(last|final|end)/i.test(place);
  if (/month/i.test(period)) {
    const step = comesOnce ? undefined : stretchOf(interval, period);
    return { monthDay, step, isNextMonth: /next/i.test(which) };
  }
  const quarters = isLate ? [3, 6, 9, 12] : [1, 4, 7, 10];
  const months = /year/i.test(period) ? [isLate ? 12 : 1] : quarters;
  return { monthDay, months, step: comesOnce ? undefined : YEARLY };
}

/** "The first Saturday of the month", "the end of March", "every 15th". */
export function takePlaceInMonth(scanner: Scanner): PlaceInMonth | null {
  const ofPeriod = scanner.take(OF_A_PERIOD);
  if (ofPeriod) return placeInPeriod(ofPeriod);
  const named = scanner.take(OF_NAMED_MONTHS);
  if (named) {
    const [everyBefore, edge, place = edge, every = everyBefore, list] = named;
    const months = monthsIn(list);
    const step = every || months.length > 1 ? YEARLY : undefined;
    return { monthDay: monthDayOf(place), months, step };
  }
  const [, ordinal, several] = scanner.take(OF_SEVERAL_MONTHS) ?? [];
  if (several) return { monthDay: monthDayOf(ordinal), months: monthsIn(several), step: YEARLY };
  const [dates, after, day = after] = scanner.take(IN_SEVERAL_MONTHS) ?? [];
  if (dates) return { monthDay: numberOf(day), months: monthsIn(dates), step: YEARLY };
  const monthEnd = scanner.take(MONTH_END);
  if (monthEnd) return { monthDay: 'last', step: monthEnd[0] ? MONTHLY : undefined };
  const [nth] = scanner.take(EVERY_NTH) ?? [];
  return nth ? { monthDay: monthDayOf(nth), step: MONTHLY } : null;
}

const NO_MONTH = `(?! ${MONTH}\\b(?!${THROUGH}${MONTH}))`;
const ON_THE_NTH = phrase(
  `(?:(?:on|by|before|due|due on|starting|starting on) (?:${WEEKDAY} )?|${WEEKDAY} )the (?=\\d|first)(${ORDINAL})${NO_MONTH}(?! ${WEEKDAY})${NO_NOUN}`,
);
const IN_A_REPEAT = phrase(
  `(?:(?:starting on|starting|on|by|from) (?:the )?|(?<=${TAKEN},? )|(?=(?:\\w+ |\\d)\\w+,? ${TAKEN}))(${NTH_WEEKDAY}|(?:last|final) day|${ORDINAL}(?: day)?)${NO_MONTH}${NO_NOUN}|on day (${DAY_DIGITS})`,
);

/** "On the 15th"; in a repeat by months also "on the last Friday". */
export function takeLooseMonthDay(scanner: Scanner, step: Stretch | null): MonthDay | null {
  const goesByMonths = step?.unit === 'months' || step?.unit === 'years';
  const said = (goesByMonths ? scanner.take(IN_A_REPEAT) : null) ?? scanner.take(ON_THE_NTH);
  return said && monthDayOf(said.find(Boolean));
}

const NO_DAY = `(?!,? (?:the )?(?:${ORDINAL}|\\d+)\\b)`;
const DURING = '(?:only )?(?:in|during|throughout|over)';
const EVERY_MONTH_NAMED = phrase(`${EVERY} (${listOf(MONTH)})${NO_DAY}`);
const EVERY_SEASON = phrase(`${EVERY} (${listOf(SEASON)})${NO_NOUN}`);
const BETWEEN = phrase(`between (${MONTH} and ${MONTH})${NO_DAY}`);
const EXCEPT = phrase(
  `(?:except|excluding|but not|apart from) (?:${DURING} |for |from )?(${listOf(MONTH)})`,
);
const MONTHS_OF_REPEAT = phrase(`(?:${DURING} |from )?(${severalOf(MONTH)})${NO_DAY}(?: only)?`);
const IN_MONTH = phrase(
  `(?:${DURING}|by|next|this|(?:in )?early) (${MONTH})${NO_DAY}(?: only)?${NO_NOUN}`,
);
const IN_SEASON = phrase(
  `(?:${DURING}|through|from|all) (?:the )?(${listOf(SEASON)})(?: months)?(?: only)?${NO_NOUN}`,
);

/** "Every March and September", "every spring". */
export function takeYearlyMonths(scanner: Scanner, isSouthern: boolean): number[] {
  const [months] = scanner.take(EVERY_MONTH_NAMED) ?? [];
  return months
    ? monthsIn(months)
    : seasonStartsIn(scanner.take(EVERY_SEASON)?.[0] ?? '', isSouthern);
}

/** Of a repeat: "from April to October", "in winter". */
export function takeSeason(scanner: Scanner, step: Stretch, isSouthern: boolean): number[] {
  const excepted = monthsIn(scanner.take(EXCEPT)?.[0]);
  if (excepted.length > 0) return MONTHS.filter((month) => !excepted.includes(month));
  const list =
    scanner.take(BETWEEN)?.[0]?.replace(/ and /i, '-') ?? scanner.take(MONTHS_OF_REPEAT)?.[0];
  if (list) return monthsIn(list);
  const starts = seasonStartsIn(scanner.take(IN_SEASON)?.[0] ?? '', isSouthern);
  const comesOnceInEach = step.unit === 'years' || (step.unit === 'months' && step.amount >= 3);
  return comesOnceInEach
    ? starts
    : starts.flatMap((at) => [at, (at % 12) + 1, ((at + 1) % 12) + 1]);
}

export const takeOneMonth = (scanner: Scanner): number[] => monthsIn(scanner.take(IN_MONTH)?.[0]);
