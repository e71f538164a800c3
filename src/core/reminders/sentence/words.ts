import type { Unit } from '../localTime';
import { WEEKDAYS, type Weekday } from '../model';

// Parts of patterns. None has a capturing group, so that a phrase numbers only its own.

const NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const ORDINAL_WORDS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth`.split(/\s+/);
const OTHER_NUMBERS: Record<string, number> = {
  'a couple of': 2,
  'a couple': 2,
  'couple of': 2,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
  an: 1,
  a: 1,
};

export const HOUR_WORD = `(?:${NUMBER_WORDS.slice(0, 12).join('|')})`;
export const NUMBER = `(?:[1-9]\\d{0,2}|(?:twenty|thirty|forty|fifty)[ -]${HOUR_WORD}|${[...NUMBER_WORDS, ...Object.keys(OTHER_NUMBERS)].join('|')})`;
export const DAY_DIGITS = '(?:3[01]|[12]\\d|0?[1-9])';
export const ORDINAL = `(?:${DAY_DIGITS}(?:st|nd|rd|th)|${ORDINAL_WORDS.join('|')})`;

/** Reads a `NUMBER` or an `ORDINAL`, or the "other" of "every other". Nothing is 1. */
export function numberOf(text = 'one'): number {
  const word = text.toLowerCase();
  const [, tens, ones] = /^(\w+ty)[ -](\w+)$/.exec(word) ?? [];
  if (ones) return numberOf(tens) + numberOf(ones);
  const place = Math.max(NUMBER_WORDS.indexOf(word), ORDINAL_WORDS.indexOf(word)) + 1;
  return word === 'other' ? 2 : (OTHER_NUMBERS[word] ?? (place || Number.parseInt(word, 10)));
}

export interface Stretch {
  amount: number;
  unit: Unit;
}

export const UNIT = '(?:day|week|wk|fortnight|month|mth|mo|quarter|half[ -](?:a )?year|year|yr)s?';
const UNITS_BY_INITIAL: Record<string, [number, Unit]> = {
  w: [1, 'weeks'],
  f: [2, 'weeks'],
  m: [1, 'months'],
  q: [3, 'months'],
  h: [6, 'months'],
  y: [1, 'years'],
};

export function stretchOf(number: string | undefined, unitWord = ''): Stretch {
  const [size, unit] = UNITS_BY_INITIAL[unitWord.charAt(0).toLowerCase()] ?? [1, 'days'];
  return { amount: numberOf(number) * size, unit };
}

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const PART_OF_DAY = '(?:morning|lunchtime|afternoon|evening|night|bedtime)';
export const EVERY = '(?:every single|every|each)';
export const THROUGH = '(?: (?:to|through to|through|thru|until|till?) | ?[-–] ?)';
const AND = '\\.?(?:,? and | ?[,&/+] ?| )';

/** One or more, as in "Mon, Wed and Fri" or "April to October". */
export const listOf = (one: string): string => `${one}(?:(?:${THROUGH}|${AND})${one})*`;
export const severalOf = (one: string): string => `${one}(?:(?:${THROUGH}|${AND})${one})+`;

/** The places in a cycle that a list names. A range may run over the cycle's end. */
function placesIn(list: string, cycle: readonly string[]): number[] {
  const places = new Set<number>();
  let previous: number | undefined;
  for (const part of list.toLowerCase().split(new RegExp(THROUGH))) {
    const words = part.match(/[a-z]+/g) ?? [];
    const named = words.map((word) => cycle.indexOf(word.slice(0, 3))).filter((at) => at >= 0);
    const [first] = named;
    if (first === undefined) continue;
    for (let at = previous ?? first; at !== first; at = (at + 1) % cycle.length) places.add(at);
    named.forEach((at) => places.add(at));
    previous = named.at(-1);
  }
  return [...places].sort((a, b) => a - b);
}

export const WORKDAY = '(?:week|work|working|business) ?day';

export function weekdaysIn(list = ''): Weekday[] {
  const places = placesIn(list, WEEKDAYS);
  const hasWorkdays = new RegExp(WORKDAY, 'i').test(list);
  const hasWeekend = /weekend/i.test(list);
  return WEEKDAYS.filter((_, at) => places.includes(at) || (at < 5 ? hasWorkdays : hasWeekend));
}

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const monthsIn = (list = ''): number[] => placesIn(list, MONTH_NAMES).map((at) => at + 1);

export const SEASON = '(?:spring|summer|autumn|fall|winter)';
const SEASON_NAMES = ['spr', 'sum', 'aut', 'win'];

/** The month with which each of the seasons begins. */
export function seasonStartsIn(list: string, isSouthern: boolean): number[] {
  const seasons = placesIn(list.replace(/fall/i, 'autumn'), SEASON_NAMES);
  return seasons.map((at) => ((at * 3 + (isSouthern ? 8 : 2)) % 12) + 1);
}
