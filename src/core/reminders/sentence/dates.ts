import { casual, GB } from 'chrono-node/en';

import { addDays, daysBetween } from '../../days';
import type { Day } from '../../model';
import { weekdayIndex } from '../grid';
import { dayOf, fromWall, onDay, shift, toWall } from '../localTime';
import { ONE_OFF } from '../model';
import { occurrenceAtOrAfter } from '../series';
import { AT_END, NO_ARTICLE, NO_NOUN, phrase, TAKEN, type Scanner } from './scanner';
import {
  DAY_DIGITS,
  EVERY,
  FULL_WEEKDAY,
  MONTH,
  NUMBER,
  numberOf,
  ORDINAL,
  PART_OF_DAY,
  stretchOf,
  UNIT,
  WEEKDAY,
  WORKDAY,
  type Stretch,
} from './words';

// chrono also reads "sun", "3/4" and "2 years" as dates. So these patterns say which words are
// meant as one, and chrono says which day that is.

const DAY_NUMBER = `(?:(?:twenty|thirty)[ -])?${ORDINAL}|${DAY_DIGITS}`;
const YEAR = '(?:,? 20\\d\\d)';
export const CALENDAR = [
  `(?:${WEEKDAY},? )?(?:the )?(?:${DAY_NUMBER})(?: of)? ${MONTH}${YEAR}?`,
  `(?:${WEEKDAY},? )?${MONTH}\\.? (?:the )?(?:${DAY_NUMBER})${YEAR}?(?! (?:times|${UNIT})\\b)`,
  '20\\d\\d-\\d\\d-\\d\\d',
  '\\d\\d?[/.-]\\d\\d?[/.-]20\\d\\d',
].join('|');
const IN_FIGURES = `(?!24/7(?!/))\\d\\d?/\\d\\d?(?:/\\d\\d)?${NO_NOUN}`;
const NEAR = '(?:the )?day after tomorrow|tomm?orr?ow|tmrw?|today';
const COMING = [
  `(?:this|next) week,? (?:on )?${WEEKDAY}`,
  `${WEEKDAY},? (?:of )?(?:this|next) week`,
  `(?:this coming|this|next|(?:the )?coming) (?:${FULL_WEEKDAY}|weekend|${WEEKDAY}${NO_NOUN})`,
  'next (?:week|month|year)',
].join('|');
const HOLIDAYS = Object.entries({
  '(?:christ|x)mas eve': 'December 24',
  '(?:christ|x)mas(?: day)?': 'December 25',
  'boxing day': 'December 26',
  "new year['’]?s eve": 'December 31',
  "new year['’]?s day": 'January 1',
  "valentine['’]?s day": 'February 14',
  halloween: 'October 31',
});
const HOLIDAY = `(?:${HOLIDAYS.map(([name]) => name).join('|')})${NO_NOUN}`;
const ANY_DAY = `${CALENDAR}|${IN_FIGURES}|${HOLIDAY}|${NEAR}|${COMING}|${WEEKDAY}`;
const WHOLE_MONTH = `${MONTH}${YEAR}?`;

const ON = '(?:due on|due by|due|starting on|starting|on|by|before|for)';
/** What follows these tells of a thing, as in "the receipt from 3 May". */
const NOT_TOLD_OF = `${NO_ARTICLE}(?<!\\b(?:from|since|of|dated|until|till|last|black|cyber|good|easter|bought|bought on) )`;
export const STARTING = '(?:starting|starts|start|beginning|commencing|from|as of|since)';
export const UNTIL = `(?:until|till?|through|thru|ending|ends|(?<=${TAKEN},? )(?:up )?to)`;
const START = phrase(
  `(?!from sun\\b)${STARTING}(?: on| from| in)? (?:(${NUMBER}) (${UNIT})|(${ANY_DAY}|${WHOLE_MONTH})|this (?:week|month|year)|now(?: on${AT_END})?)`,
);
const END = phrase(
  `${UNTIL}(?: on| in)? (?:(?:(?:the )?end of )?(${ANY_DAY}|${WHOLE_MONTH})|the (${ORDINAL}))${NO_NOUN}`,
);
const EVERY_YEAR_ON = phrase(`(?:on )?${EVERY} (${CALENDAR})`);
const COUNTED_FROM = phrase(
  `(?:in )?(${NUMBER}) (${UNIT}) (?:later|(?:(from|after|before|on) |(?=to))(now|${ANY_DAY}))`,
);
const A_WHILE = `(?:in|within|after) (?:about |another )?(?:(${NUMBER}) ?|(?=half))(${UNIT})(?:['’]s?)?`;
const AFTER_A_WHILE = [phrase(`${A_WHILE}(?: time|${NO_NOUN}|(?<=s))`), phrase(`^${A_WHILE}`)];
const IN_WORKDAYS = phrase(`(?:in|within|after) (${NUMBER}) ${WORKDAY}s?`);
const AND_MORE = phrase(`(?<=${TAKEN} )and (?:(${NUMBER}) (${UNIT})|a half)`);
const HALVES: Partial<Record<Stretch['unit'], Stretch>> = {
  years: { amount: 6, unit: 'months' },
  months: { amount: 15, unit: 'days' },
  weeks: { amount: 3, unit: 'days' },
};
/** Not "size 10/12", or a "3/4" with no time after it. */
const NO_MEASURE =
  '(?<!\\b(?:size|age|no|to|at|is|\\d+) )(?!(?:1/[23]|2/3|[13]/4|[1357]/8|[13579]/16)$)';
const ONE_DAY = [
  phrase(`${NOT_TOLD_OF}(?:${ON} |^)(${CALENDAR})`),
  phrase(`${NOT_TOLD_OF}(${CALENDAR})${NO_NOUN}`),
  phrase(
    `${NOT_TOLD_OF}(?:(?:due|starting|by|before|for|later) |on (?=${WEEKDAY}))?(${NEAR}|${COMING})`,
  ),
  phrase(`(?:${ON}|in) (${MONTH}${YEAR})`),
  phrase(`(?:due|on|by|before) (${IN_FIGURES}|${HOLIDAY})`),
  phrase(`${NOT_TOLD_OF}(?:${ON} )?${WEEKDAY},? (${IN_FIGURES})`),
  phrase(`(?:at|on|over|by) the (weekend)${NO_NOUN}`),
  phrase(`(?:due on|due|starting on|starting|on|by|before) (${FULL_WEEKDAY}|${WEEKDAY}${NO_NOUN})`),
  phrase(`${NOT_TOLD_OF}(?:for )?(${FULL_WEEKDAY})${NO_NOUN}`),
  phrase(
    `${NOT_TOLD_OF}(${WEEKDAY})(?:(?= ${TAKEN}| ${PART_OF_DAY})|(?<!sat|sun)${AT_END}|(?<=${TAKEN} s..))`,
  ),
  phrase(`${NOT_TOLD_OF}${NO_MEASURE}(${IN_FIGURES})${AT_END}`),
];
const TONIGHT = phrase(`${NOT_TOLD_OF}(?:by |for )?(?:to(night)|this (${PART_OF_DAY}))`);

export interface Calendar {
  today: Day;
  /** 3/4 is 3 April. */
  isDayFirst: boolean;
}

export interface SaidDay {
  /** Null if there is no such day. */
  day: Day | null;
  /** Only a weekday was said, so next week's is meant once today's time has passed. */
  isWeekday?: boolean;
  partOfDay?: string;
}

export const later = (day: Day, { amount, unit }: Stretch): Day =>
  dayOf(shift(onDay(day, '12:00'), amount, unit));

const inChronosWords = (words: string): string =>
  HOLIDAYS.find(([name]) => new RegExp(name, 'i').test(words))?.[1] ??
  words
    .replace(/tomm?orr?ow/i, 'tomorrow')
    .replace(/coming /i, '')
    .replace(/^(\w+ week),? (?:on )?(\w+)$/i, '$2 $1');

export function dayFrom(words: string, { today, isDayFirst }: Calendar): SaidDay {
  // chrono lets a month run over: its "next month" on 31 January is in March.
  const [, unit] = /^next (month|year)$/i.exec(words) ?? [];
  if (unit) return { day: later(today, stretchOf('1', unit)) };
  // Noon without a zone, so that the engine's idea of the zone plays no part.
  const reference = { instant: new Date(toWall(onDay(today, '12:00'))), timezone: 0 };
  // It looks for 29 February only in the present year.
  const isLeapDay = /feb/i.test(words) && /\b29/.test(words) && !/\d{4}/.test(words);
  const leapYear =
    Math.ceil((Number(today.slice(0, 4)) + Number(today.slice(5) > '02-29')) / 4) * 4;
  const text = `on ${inChronosWords(words)} ${isLeapDay ? leapYear : ''}`;
  const [result] = (isDayFirst ? GB : casual).parse(text, reference, { forwardDate: true });
  if (!result || (/\d/.test(words) && !/\d/.test(result.text))) return { day: null };
  const { start } = result;
  const wall = Date.UTC(
    start.get('year') ?? 0,
    (start.get('month') ?? 1) - 1,
    start.get('day') ?? 1,
  );
  return {
    day: dayOf(fromWall(wall)),
    isWeekday: start.isCertain('weekday') && !start.isCertain('day'),
  };
}

/** "Every 1 October". */
export function takeYearlyDay(scanner: Scanner, calendar: Calendar): SaidDay | null {
  const [words] = scanner.take(EVERY_YEAR_ON) ?? [];
  return words ? dayFrom(words, calendar) : null;
}

/** A start said without its year is the one just gone, if that was no longer ago than this. */
const JUST_GONE_DAYS = 31;

export function startFrom(words: string, calendar: Calendar): SaidDay {
  const said = dayFrom(words, calendar);
  if (!said.day || /\d{4}|next/i.test(words)) return said;
  const lastYears = later(said.day, { amount: -1, unit: 'years' });
  return daysBetween(lastYears, calendar.today) <= JUST_GONE_DAYS ? { day: lastYears } : said;
}

/** Of a repeat: "from 15 February". */
export function takeStart(scanner: Scanner, calendar: Calendar): SaidDay | null {
  const [number, unit, words] = scanner.take(START) ?? [];
  if (unit) return { day: later(calendar.today, stretchOf(number, unit)) };
  return words ? startFrom(words, calendar) : null;
}

const lastOfMonth = (day: Day): Day =>
  addDays(later(`${day.slice(0, 8)}01`, { amount: 1, unit: 'months' }), -1);

function nextMonthDay(from: Day, monthDay: number): Day {
  const anchor = onDay(from, '12:00');
  return dayOf(
    occurrenceAtOrAfter({ ...ONE_OFF, anchor, repeat: 'monthly', monthDay }, anchor) ?? anchor,
  );
}

/** Of a repeat: "until 1 March". Gives the way to its last day, once its first is known. */
export function takeEnd(scanner: Scanner, calendar: Calendar): ((first: Day) => Day | null) | null {
  const [words, ordinal] = scanner.take(END) ?? [];
  if (ordinal) return (first) => nextMonthDay(first, numberOf(ordinal));
  if (!words) return null;
  return (first) => {
    const isWholeMonth = new RegExp(`^${WHOLE_MONTH}$`, 'i').test(words);
    const isFromToday = new RegExp(`${NEAR}|${COMING}`, 'i').test(words);
    const from = isWholeMonth ? `${first.slice(0, 8)}01` : first;
    const { day } = dayFrom(words, isFromToday ? calendar : { ...calendar, today: from });
    return day && isWholeMonth ? lastOfMonth(day) : day;
  };
}

function workdaysLater(day: Day, count: number): Day {
  const weekday = weekdayIndex(Date.parse(day));
  const sinceMonday = Math.min(weekday, 4) + count;
  return addDays(day, Math.floor(sinceMonday / 5) * 7 + (sinceMonday % 5) - weekday);
}

/** "Tomorrow", "in 2 weeks", "on Friday", "3 March". */
export function takeDay(scanner: Scanner, calendar: Calendar): SaidDay | null {
  const { today } = calendar;
  const [workdays] = scanner.take(IN_WORKDAYS) ?? [];
  if (workdays) return { day: workdaysLater(today, numberOf(workdays)) };
  const counted = scanner.take(COUNTED_FROM, ...AFTER_A_WHILE);
  if (counted) {
    const [number, unitWord, side = '', from] = counted;
    const { amount, unit } = stretchOf(number, unitWord);
    const { day } = from ? dayFrom(from, calendar) : { day: today };
    const more = scanner.take(AND_MORE);
    const extra = more?.[1] ? stretchOf(more[0], more[1]) : more && HALVES[unit];
    const reached = day && later(day, { amount: /before/i.test(side) ? -amount : amount, unit });
    return { day: reached && extra ? later(reached, extra) : reached };
  }
  const partOfDay = scanner.take(TONIGHT)?.find(Boolean);
  if (partOfDay) return { day: today, partOfDay };
  const [words] = scanner.take(...ONE_DAY) ?? [];
  return words ? dayFrom(words, calendar) : null;
}
