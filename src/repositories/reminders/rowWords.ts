import { DEADLINE_KINDS } from '@/core/model';
import { shift } from '@/core/reminders/localTime';
import { MONTHS, REPEATS, WEEKDAYS, type LocalTime } from '@/core/reminders/model';
import { foldings } from '@/core/search/fold';
import { fragment, joinFragments } from '@/db/statements';
import type { Fragment } from '@/db/types';
import { CANCEL_COPY, DEADLINE_COPY, deadlineCopy } from '@/i18n/deadlines';
import { NEAR_DAYS, reminderCopy } from '@/i18n/reminders';
import { monthName, repeatWords, WEEKDAY_NAMES } from '@/i18n/repeats';

/** Fewer letters would begin a word of nearly every row. */
const SHORTEST_BEGINNING = 3;

type Shown = [words: string, rows: Fragment];

/** The words that rows show beside the owner's own, and the rows that show each. */
function shownWords(now: LocalTime): Shown[] {
  return [
    ...DEADLINE_KINDS.map((kind): Shown => {
      const { name, ends } = DEADLINE_COPY[kind];
      return [`${name} ${ends}`, fragment`source = ${kind}`];
    }),
    ...DEADLINE_KINDS.map((kind): Shown => [
      DEADLINE_COPY[kind].ended,
      fragment`source = ${kind} AND dueAt < ${now}`,
    ]),
    [CANCEL_COPY.ends, fragment`coalesce(term, noticePeriod) IS NOT NULL`],
    [deadlineCopy.renews, fragment`term IS NOT NULL`],
    [reminderCopy.snoozedUntil, fragment`snoozedUntil > ${now}`],
    [reminderCopy.groups.overdue, fragment`done = 0 AND shownAt <= ${now}`],
    ...REPEATS.map((repeat): Shown => [
      repeatWords(repeat),
      fragment`source = 'custom' AND repeat = ${repeat}`,
    ]),
    ...[...NEAR_DAYS].map(([days, word]): Shown => [
      word,
      fragment`date(dueAt) = date(${shift(now, days, 'days')})`,
    ]),
    ...WEEKDAYS.map((weekday, index): Shown => [
      WEEKDAY_NAMES[weekday],
      fragment`instr(weekdays, ${weekday}) OR strftime('%w', dueAt) = ${String((index + 1) % 7)}`,
    ]),
    ...MONTHS.map((month): Shown => [
      monthName(month),
      fragment`substr(dueAt, 6, 2) + 0 = ${month}`,
    ]),
  ];
}

/** For each typed word, the condition that a reminder's text or its row holds it. */
export function holdingWords(typed: readonly string[], now: LocalTime): Fragment[] {
  const shown = typed.length > 0 ? shownWords(now) : [];
  return typed.map((word) => {
    const spellings = foldings(word);
    const isTyped = (own: string): boolean =>
      spellings.some((each) =>
        each.length < SHORTEST_BEGINNING ? own === each : own.startsWith(each),
      );
    const ways = [
      ...spellings.map((spelling) => fragment`instr(textKey, ${spelling})`),
      ...shown.flatMap(([words, rows]) =>
        words.toLowerCase().split(' ').some(isTyped) ? rows : [],
      ),
      ...(/^\d{4}$/.test(word) ? [fragment`substr(dueAt, 1, 4) = ${word}`] : []),
      ...(/^\d\d?$/.test(word) ? [fragment`substr(dueAt, 9, 2) + 0 = ${Number(word)}`] : []),
    ];
    return fragment`(${joinFragments(ways, ' OR ')})`;
  });
}
