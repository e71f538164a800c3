import { MINUTE } from '../localTime';
import { AT_END, NO_NOUN, phrase, TAKEN, type Scanner } from './scanner';
import { HOUR_WORD, MONTH, NUMBER, numberOf, PART_OF_DAY } from './words';

/** A clock time as it was said. Without `half`, "7" may still be either. */
export interface SaidClock {
  hour: number;
  minute: number;
  half: 'am' | 'pm' | 'asSaid' | null;
}

const AT = '(?:(?:at|by|before|around|at about|at around) |@ ?)';
const HOUR_12 = `(?:1[0-2]|0?[1-9]|${HOUR_WORD})`;
const HOUR_24 = '(?:2[0-3]|[01]?\\d)';
const MINUTES = '[0-5]\\d';
const HALF = ' ?([ap])(?:m|\\.m\\.?)';

const RANGE = phrase(
  `(?:from |between |${AT})?(${HOUR_12})(?:[:.](${MINUTES}))?(?:${HALF})?(?: ?[-–] ?| to |(?<=between .{1,8}) and )(${HOUR_12})(?:[:.]${MINUTES})?${HALF}`,
);
const SPOKEN = phrase(
  `${AT}?(?:a )?(half|quarter|five|ten|twenty) (?:(past|to) |(?<=at half ))(${HOUR_12})(?:${HALF})?${NO_NOUN}`,
);
const WITH_HALF = phrase(`(?:${AT}|for |after )?(${HOUR_12})(?:[:.]?(${MINUTES}))?${HALF}`);
const NOON = phrase(`${AT}?(?:12 ?)?(noon|midday|midnight)${NO_NOUN}`);
const PLAIN_CLOCKS = [
  phrase(`${AT}(${HOUR_WORD})[ -](fifteen|thirty|forty[ -]five)(?:${HALF})?`),
  phrase(`${AT}?(${HOUR_12}) ?o['’ ]?clock`),
  phrase(`${AT}(${HOUR_24})[:h](${MINUTES})(?: ?h(?:rs)?)?`),
  phrase(`${AT}(${HOUR_24})\\.(${MINUTES})${NO_NOUN}`),
  phrase(`(2[0-3]|[01]\\d|[6-9]):([0-5][05])${NO_NOUN}`),
  phrase(`(?:at |at about |at around |@ ?)(${HOUR_12})(?! ${MONTH}\\b(?! \\d))${NO_NOUN}`),
];
/** Numbers that are a time only beside a day or a repeat. */
const BESIDE_A_DAY = [
  phrase(
    `(?<=${TAKEN},? )(?:between |from )?(${HOUR_24})(?:[:.](${MINUTES}))?(?: ?[-–] ?| to | and )${HOUR_24}(?:[:.]${MINUTES})?${AT_END}`,
  ),
  phrase(`(?<=${TAKEN},? )(${HOUR_24})[:.h](${MINUTES})`),
  phrase(`(${HOUR_24}):(${MINUTES})(?=,? ${TAKEN})`),
  phrase(`(?<=${TAKEN},? )${AT}(${HOUR_24}|${HOUR_WORD})(${MINUTES})?h?`),
];

function clockFrom([hour = '', minute = '0', letter]: (string | undefined)[]): SaidClock {
  const value = numberOf(hour);
  const isAsSaid = value > 12 || hour.startsWith('0');
  const half = letter ? (/a/i.test(letter) ? 'am' : 'pm') : isAsSaid ? 'asSaid' : null;
  return { hour: value, minute: numberOf(minute), half };
}

function takeFirst(scanner: Scanner, patterns: readonly RegExp[]): SaidClock | null {
  const said = scanner.take(...patterns);
  return said && clockFrom(said);
}

export function takeClock(scanner: Scanner): SaidClock | null {
  const spoken = scanner.take(SPOKEN);
  if (spoken) {
    const [part = '', side = '', hour, letter] = spoken;
    const minute = (numberOf(part) || (/half/i.test(part) ? 30 : 15)) * (/to/i.test(side) ? -1 : 1);
    return { ...clockFrom([hour, '0', letter]), minute };
  }
  const range = scanner.take(RANGE);
  if (range) {
    const [hour, minute, letter, lastHour, lastLetter] = range;
    const crossesNoon = numberOf(hour) % 12 > numberOf(lastHour) % 12;
    return clockFrom([hour, minute, letter ?? (crossesNoon ? 'a' : lastLetter)]);
  }
  const [name] = scanner.take(NOON) ?? [];
  if (name) return { hour: /night/i.test(name) ? 0 : 12, minute: 0, half: 'asSaid' };
  return takeFirst(scanner, [WITH_HALF, ...PLAIN_CLOCKS]);
}

export const takeClockBesideDay = (scanner: Scanner): SaidClock | null =>
  takeFirst(scanner, BESIDE_A_DAY);

const PART_BESIDE = phrase(
  `(?<=${TAKEN},? )(?:in the |at )?(${PART_OF_DAY}|(?:eve|[ap]m)${AT_END})s?`,
);
const PART_AT_END = phrase(
  `in the (morning)${AT_END}|(?:in the|at) (${PART_OF_DAY})s?(?= ${TAKEN})`,
);
const FIRST_THING = phrase(`(?:first thing|early)(?= ${TAKEN})|(?<=${TAKEN} )first thing`);

export function takePartOfDay(scanner: Scanner): string | undefined {
  const part = (scanner.take(PART_BESIDE) ?? scanner.take(PART_AT_END))?.find(Boolean);
  scanner.take(FIRST_THING);
  return part;
}

const OPENING_PART = new RegExp(`^${PART_OF_DAY}(?=(?:ly)? )`, 'i');

/** "Evening pills at 8" keeps its first word, which still tells which 8 is meant. */
export const openingPartOfDay = (scanner: Scanner): string | undefined =>
  OPENING_PART.exec(scanner.sentence)?.[0];

const USUAL_HOURS: Record<string, number> = {
  morning: 9,
  am: 9,
  lunchtime: 12,
  afternoon: 15,
  pm: 15,
  evening: 19,
  eve: 19,
  night: 20,
  bedtime: 22,
};

function hourOf({ hour, minute, half }: SaidClock, usual: number | undefined): number {
  if (half) return half === 'asSaid' ? hour : (hour % 12) + (half === 'pm' ? 12 : 0);
  // Few ask to be reminded before 6 in the morning without saying so.
  if (usual === undefined) return hour * 60 + minute <= 6 * 60 ? hour + 12 : hour;
  const isSmallHours = usual >= 20 && hour % 12 < 5;
  return (hour % 12) + (usual < 12 || isSmallHours ? 0 : 12);
}

/** As `HH:mm`; null if neither a time nor a part of the day was said. */
export function clockMeant(said: SaidClock | null, partOfDay = ''): string | null {
  const usual = USUAL_HOURS[partOfDay.toLowerCase()];
  const minutes = said ? hourOf(said, usual) * 60 + said.minute : usual && usual * 60;
  return minutes === undefined ? null : new Date(minutes * MINUTE).toISOString().slice(11, 16);
}

const SOON = phrase(
  `(?:in|after) (?:about )?(?=\\w)(?:(half an hour)|(?:(${NUMBER}|\\d\\.5) ?(?:hours?|hrs?|h)( and a half)?)(?: (?:and )?(${NUMBER}) ?min(?:ute)?s?)?|(${NUMBER}) ?min(?:ute)?s?)(?:['’]s?)?(?: time)?`,
);

/** "In 20 minutes", as milliseconds. */
export function takeWait(scanner: Scanner): number | null {
  const said = scanner.take(SOON);
  if (!said) return null;
  const [halfHour, hours = '0', andAHalf, andMinutes, minutes = andMinutes ?? '0'] = said;
  const wholeHours = Number(hours) || numberOf(hours);
  return (wholeHours * 60 + numberOf(minutes) + ((halfHour ?? andAHalf) ? 30 : 0)) * MINUTE;
}
