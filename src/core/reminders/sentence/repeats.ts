import { WEEKDAYS, type Weekday } from '../model';
import { NO_ARTICLE, NO_NOUN, phrase, TAKEN, type Scanner } from './scanner';
import {
  EVERY,
  FULL_WEEKDAY,
  listOf,
  NUMBER,
  numberOf,
  ORDINAL,
  PART_OF_DAY,
  severalOf,
  stretchOf,
  UNIT,
  WEEKDAY,
  weekdaysIn,
  WORKDAY,
  type Stretch,
} from './words';

export const INTERVAL = `(?:other|${ORDINAL}|${NUMBER})`;

/** A repeat that a reminder cannot have. Half of it would be a wrong answer. */
export const IMPOSSIBLE = phrase(
  [
    `${EVERY} (?:${INTERVAL} ?|half )?(?:hour|hr|minute|min)s?`,
    `(?:first|last) ${WORKDAY}`,
    `${EVERY} (?:few|\\d+ ?(?:-|to|or) ?\\d+) ${UNIT}`,
    `(?:twice|${NUMBER} times) (?:daily|monthly|(?:a|per|${EVERY}) (?:day|month))`,
    `${ORDINAL} (?:and|&) (?:the )?(?:${ORDINAL}|last)(?: ${WEEKDAY}s?| of|${NO_NOUN})`,
  ].join('|'),
);

const ADVERBS: Record<string, [string, string]> = {
  daily: ['1', 'day'],
  everyday: ['1', 'day'],
  nightly: ['1', 'day'],
  weekly: ['1', 'week'],
  biweekly: ['2', 'week'],
  fortnightly: ['2', 'week'],
  monthly: ['1', 'month'],
  bimonthly: ['2', 'month'],
  quarterly: ['3', 'month'],
  halfyearly: ['6', 'month'],
  semiannually: ['6', 'month'],
  biannually: ['6', 'month'],
  yearly: ['1', 'year'],
  annually: ['1', 'year'],
  annual: ['1', 'year'],
  biennially: ['2', 'year'],
};
const ADVERB = Object.keys(ADVERBS)
  .map((adverb) => adverb.replace(/^(bi|half|semi)/, '$1[ -]?'))
  .join('|');

function stepOfAdverb(adverb: string, times?: string): Stretch {
  const [number, unit] = ADVERBS[adverb.toLowerCase().replace(/[ -]/, '')] ?? [];
  return stretchOf(String(numberOf(number) * numberOf(times)), unit);
}

const ONCE = '(?:once |repeats? |repeating )?';
const TIMES_A_YEAR = phrase(
  '(twice|(?:[2346]|two|three|four|six)(?= ?x| times))(?: ?x| times)? (?:a year|per year|yearly)',
);
const EVERY_UNIT = phrase(
  `(?:${ONCE}${EVERY}|once (?:a|per|in)) (?:(${INTERVAL}) ?)?(?!${WORKDAY})(${UNIT})`,
);
const ALTERNATE = phrase('(?:on )?alternat(?:e|ing) (day|week|month)s');
const EVERY_PART = phrase(`${EVERY} (?:(${INTERVAL}) )?(${PART_OF_DAY})s?`);
const AS_ADVERB = phrase(`${NO_ARTICLE}${ONCE}(?:(${NUMBER})-)?(${ADVERB})${NO_NOUN}`);
const AS_FIRST_WORD = phrase(`^(${ADVERB})`);

export interface Rhythm {
  step: Stretch | null;
  partOfDay?: string;
}

/** "Every 3 months", "twice a year", "every evening", "fortnightly". */
export function takeStep(scanner: Scanner): Rhythm {
  const [times] = scanner.take(TIMES_A_YEAR) ?? [];
  if (times) return { step: { amount: 12 / (numberOf(times) || 2), unit: 'months' } };
  const [interval, unit] = scanner.take(EVERY_UNIT) ?? ['2', scanner.take(ALTERNATE)?.[0]];
  if (unit) return { step: stretchOf(interval, unit) };
  const [days, partOfDay] = scanner.take(EVERY_PART) ?? [];
  if (partOfDay) return { step: stretchOf(days, 'day'), partOfDay };
  const [multiple, adverb] = scanner.take(AS_ADVERB) ?? [];
  if (!adverb) return { step: null };
  return { step: stepOfAdverb(adverb, multiple), partOfDay: /^night/i.exec(adverb)?.[0] };
}

/** "Weekly shop on Saturday". Without a day or a time, "Weekly planner" is only a name. */
export function takeOpeningStep(scanner: Scanner): Stretch | null {
  const [adverb] = scanner.take(AS_FIRST_WORD) ?? [];
  return adverb ? stepOfAdverb(adverb) : null;
}

// "Tues" must match in one way only, or a long list of them takes exponential time.
const DAY = `(?:${WEEKDAY}|${WORKDAY}|weekend)(?<!s)s?`;
const DAYS = listOf(`(?:${EVERY} )?${DAY}`);
const EXCEPT = phrase(`(?:except|excluding|but not|but|apart from)(?: on| for| at)? (${DAYS})`);
const EVERY_WEEKDAY = phrase(
  `(?:on )?(?:${EVERY} (?:(${INTERVAL}) )?|(alternat)(?:e|ing) )(${DAYS})`,
);
const PLURAL = `(?=(?:${FULL_WEEKDAY}|${WORKDAY}|weekend)(?:s| ${PART_OF_DAY}s))`;
const HABITUAL = [
  phrase(`(?:(?:on|at) (?:the )?|^|(?<=^${TAKEN}+ ))${PLURAL}(${DAYS})`),
  phrase(`${NO_ARTICLE}(?<!(?:for|(?:in|after) ${NUMBER}) )${PLURAL}(${DAYS})${NO_NOUN}`),
  phrase(`${NO_ARTICLE}(?<!from |this |next )(?:on |from (?=mon))?(${severalOf(DAY)})${NO_NOUN}`),
];
const ON_WEEKDAY = phrase(`(?<!(?:starting|beginning|from) )on (?:an? )?(${DAYS})`);
const TIMES_A_WEEK = phrase(`(?:twice|${NUMBER}(?: times| ?x)) (?:a week|per week|weekly)`);

export const saysTimesAWeek = (scanner: Scanner): boolean => scanner.take(TIMES_A_WEEK) !== null;

/** "Every other Tuesday", "on Mondays", "Mon-Fri", "except Sunday". They make a repeat weekly. */
export function takeWeekdays(
  scanner: Scanner,
  step: Stretch | null,
): { step: Stretch | null; weekdays: Weekday[] } {
  if (step && step.unit !== 'weeks' && (step.unit !== 'days' || step.amount > 1)) {
    return { step, weekdays: [] };
  }
  const isRepeat = step !== null || [EVERY_WEEKDAY, ...HABITUAL].some(scanner.has);
  const excepted = weekdaysIn(isRepeat ? scanner.take(EXCEPT)?.[0] : '');
  const others = step ? [...HABITUAL, ON_WEEKDAY] : HABITUAL;
  const [interval, alternate, list = scanner.take(...others)?.[0]] =
    scanner.take(EVERY_WEEKDAY) ?? [];
  if (!list && excepted.length === 0) return { step, weekdays: [] };
  const weeks = step?.unit === 'weeks' ? step.amount : numberOf(alternate ? '2' : interval);
  return {
    step: { amount: weeks, unit: 'weeks' },
    weekdays: (list ? weekdaysIn(list) : WEEKDAYS).filter((day) => !excepted.includes(day)),
  };
}

/** Words for a repeat's occurrences. "For 3 cats" counts none. */
const OCCASIONS =
  '(?:session|lesson|classe|visit|appointment|payment|install?ment|deliverie|morning|afternoon|evening)s';
/** Without "for", these say how much is done each time. */
const PORTIONS = '(?:treatment|dose|application|round|cycle)s';
const TIMES = [
  phrase(
    `(?:for |repeat )?(?:(${NUMBER}) (?:more )?(?:times|occurrences)|x ?(\\d{1,3})|(\\d{1,3})x)(?: in (?:all|total)| total)?${NO_NOUN}`,
  ),
  phrase(`for (?:the next )?(${NUMBER}) (?:more )?(?:${OCCASIONS}|${PORTIONS})`),
  phrase(`(?<=[,${TAKEN}] \\(?)(${NUMBER}) (?:more )?${OCCASIONS}`),
];
const COUNT_OF_DAYS = phrase(
  `(?:for|(?:(?:for|on|over) )?(?:the )?next) (${NUMBER})(?= (?:${FULL_WEEKDAY}|${WORKDAY})s)`,
);

/** The 4 of "for the next 4 Sundays". */
export function takeCountOfDays(scanner: Scanner): number | null {
  const [count] = scanner.take(COUNT_OF_DAYS) ?? [];
  return count ? numberOf(count) : null;
}

const FOR_A_WHILE = phrase(
  `for (?:the next (?:(${NUMBER}) )?|(${NUMBER}) )(?:more )?(${UNIT}|nights?)`,
);
const FROM_COMPLETION = phrase(
  `(?:counted |counting )?(?:after|from|since) (?:the )?(?:last )?(?:completion|(?:when )?(?:it['’]s |it is |it was )?(?:last )?(?:done|completed)|(?:when )?I (?:last )?(?:do|did|complete|finish) it|last time)`,
);

export interface Extent {
  times: number | null;
  lasts: Stretch | null;
  fromCompletion: boolean;
}

/** "5 times", "for 2 weeks", "after it is done". */
export function takeExtent(scanner: Scanner): Extent {
  const times = scanner.take(...TIMES)?.find(Boolean);
  const [next, number = next, unit] = scanner.take(FOR_A_WHILE) ?? [];
  return {
    times: times ? numberOf(times) : null,
    lasts: unit ? stretchOf(number, unit) : null,
    fromCompletion: scanner.take(FROM_COMPLETION) !== null,
  };
}
