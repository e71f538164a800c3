import { addDays, dayAt } from '../../days';
import type { DeviceLocale } from '../../model';
import { toAsciiDigits } from '../../numbers';
import { cleanLine } from '../../text';
import type { Reading } from '../draft';
import { timeFormats } from '../formats';
import { fitMonthDay, MORNING } from '../input';
import { clockOf, dayOf, instantOf, localTimeAt, onDay, shift } from '../localTime';
import { ONE_OFF, REMINDER_LIMITS, type LocalTime, type Series } from '../model';
import { anHourAfter } from '../progress';
import { upcoming } from '../series';
import { takeWait } from './clock';
import { later } from './dates';
import { IMPOSSIBLE } from './repeats';
import { takeAll, type Said } from './said';
import { phrase, scan, type Scanner } from './scanner';

type Fields = Reading['fields'];

const LONGEST_SENTENCE = 2 * REMINDER_LIMITS.titleLength;
const SOUTHERN_REGIONS = 'AR AU BO BR BW CL LS MG MZ NA NZ PE PY SZ UY ZA ZM ZW'.split(' ');
const REPEAT_OF = { days: 'daily', weeks: 'weekly', months: 'monthly', years: 'yearly' } as const;
const UNTIL_DONE = phrase(
  `(?:and )?(?:keep reminding me |remind me |nag me )?until (?:it['’]s |it is )?done`,
);
const REMIND_ME =
  /^(?:(?:can|could) you )?(?:please )?(?:remind me|remember|don['’]t forget)(?: to| about| that)? /i;

/** The first time ahead that fits the days that were said. "Every other" counts from there. */
function firstFitting(said: Said, anchor: LocalTime, now: number): LocalTime | undefined {
  const { step, weekdays, months, start } = said;
  const isByMonthsAlone = months.length > 0 && !start && (!step || isOnceInEach(said));
  const monthDay = said.monthDay ?? (isByMonthsAlone ? 1 : null);
  const base: Series = { ...ONE_OFF, anchor, months: months.length > 0 ? months : null };
  if (monthDay) return upcoming({ ...base, repeat: 'monthly', monthDay }, now, 1)[0];
  const every = weekdays.length > 0 ? 1 : (step?.amount ?? 1);
  const repeat = REPEAT_OF[step?.unit ?? 'days'];
  return upcoming(
    { ...base, repeat, every, weekdays: weekdays.length > 0 ? weekdays : null },
    now,
    1,
  )[0];
}

/** "Twice a year in April and October" comes in just those months, whatever the step. */
const isOnceInEach = ({ step, months }: Said): boolean =>
  months.length > 0 &&
  (step?.unit === 'years' || (step?.unit === 'months' && step.amount * months.length === 12));

const isOnceToday = ({ step, monthDay, months, start }: Said, now: number): boolean =>
  !step && !monthDay && months.length === 0 && (!start || start.day === dayAt(now));

function firstTime(said: Said, now: number): LocalTime | undefined {
  const { start, clock, eveningClock } = said;
  if (start?.day === null) return undefined;
  const anchor = onDay(start?.day ?? dayAt(now), clock ?? MORNING);
  const hasPassed = instantOf(anchor) <= now;
  if (hasPassed && start?.isWeekday) return firstFitting(said, shift(anchor, 1, 'weeks'), now);
  if (hasPassed && eveningClock && isOnceToday(said, now)) {
    const thisEvening = onDay(dayAt(now), eveningClock);
    if (instantOf(thisEvening) > now) return thisEvening;
  }
  if (!start || said.step || said.monthDay) return firstFitting(said, anchor, now);
  if (!hasPassed || start.day !== dayAt(now)) return anchor;
  // "Tonight at 1" is tomorrow by the calendar, and a plain "today" is still to come.
  if (clock) return start.partOfDay && clock < '05:00' ? shift(anchor, 1, 'days') : anchor;
  return anHourAfter(now);
}

function repeatFields(said: Said, first: LocalTime): Fields | null {
  const { step, weekdays, months, lasts, endAfter } = said;
  if (!step) return {};
  const day = dayOf(first);
  const isCounted = lasts?.unit === step.unit && step.amount === 1 && weekdays.length <= 1;
  const lastDay = lasts && !isCounted ? addDays(later(day, lasts), -1) : '';
  const endsOn = endAfter ? endAfter(day) : lastDay;
  if (endsOn === null) return null;
  const asSaid = { repeat: REPEAT_OF[step.unit], every: String(step.amount), months };
  const inEach: Fields = months.length > 1 ? { repeat: 'monthly', every: '1' } : { months: [] };
  return {
    ...asSaid,
    ...(isOnceInEach(said) && inEach),
    weekdays,
    monthDay: fitMonthDay(said.monthDay, day),
    times: String(said.times ?? (isCounted ? lasts.amount : '')),
    endsOn,
    fromCompletion: said.fromCompletion ?? false,
  };
}

const timeFields = (time: LocalTime): Fields => ({
  day: dayOf(time),
  clock: clockOf(time),
  leadKind: null,
});

function takeFields(scanner: Scanner, now: number, locale: DeviceLocale): Fields | null {
  const calendar = {
    today: dayAt(now),
    isDayFirst: /^\p{Nd}{2}/u.test(timeFormats(locale).shortDay('2000-01-31T12:00')),
  };
  const said = takeAll(scanner, calendar, SOUTHERN_REGIONS.includes(locale.region ?? ''));
  if (!said) {
    const wait = scanner.split().taken === '' ? takeWait(scanner) : null;
    return wait === null ? null : timeFields(localTimeAt(now + wait));
  }
  const first = firstTime(said, now);
  const repeat = first && repeatFields(said, first);
  return first && repeat ? { ...timeFields(first), ...repeat } : null;
}

/** Reads an English title such as "Bins every Tuesday 7pm". Null if it holds no time. */
export function readSentence(text: string, now: number, locale: DeviceLocale): Reading | null {
  if (text.length > LONGEST_SENTENCE) return null;
  const sentence = cleanLine(text);
  const plain = toAsciiDigits(sentence);
  const scanner = scan(sentence, plain.length === sentence.length ? plain : sentence);
  const fields = scanner.has(IMPOSSIBLE) ? null : takeFields(scanner, now, locale);
  if (!fields) return null;
  if (scanner.take(UNTIL_DONE)) fields.untilDone = true;
  const { taken, left } = scanner.split();
  const rest = left.replace(REMIND_ME, '');
  const hasLostItsCapital = /^[A-Z]/.test(sentence) && /^[a-z]+(?![A-Z])\b/.test(rest);
  const title = hasLostItsCapital ? rest.charAt(0).toUpperCase() + rest.slice(1) : rest;
  return { title: title || sentence, timeWords: taken, fields };
}
