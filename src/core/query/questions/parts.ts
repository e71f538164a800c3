import type { Day } from '../../model';
import type { NumberMarks } from '../../numbers';
import { firstSortBy, type Sort } from '../query';
import { readAmountRange, readSpelledNumber, type AmountRange } from './amounts';
import {
  DIRECTIONS,
  GLUE,
  LACKS,
  ORDERING,
  PARTINGS,
  RANKINGS,
  SORT_KEYS,
  STATES,
  TOPICS,
} from './english';
import { readName, type Named, type NameIndex } from './names';
import { readTime, type Time } from './times';
import type { Cursor } from './tokens';

export type Topic = keyof typeof TOPICS;

/** What a few words may mean. A plain word means none of these. */
interface Meaning {
  topic?: Topic;
  state?: keyof typeof STATES;
  parting?: keyof typeof PARTINGS;
  amount?: AmountRange;
  time?: Time;
  sort?: Sort;
  isSoonest?: boolean;
  named?: Named[];
  /** The name came with "in", "by" or "stuff", so it is no part of a thing's name. */
  isLed?: boolean;
  isNegated?: boolean;
  glue?: 'not' | 'lacking' | 'having' | 'and' | 'or' | 'filler';
}

export interface Part extends Meaning {
  /** Token numbers. `from` includes a "not" before it, so that a part left unread keeps it. */
  from: number;
  to: number;
  isOwned?: boolean;
  /** Follows "and" or "or". */
  isJoined?: boolean;
  /** Left out of the search text where no clause has a use for it. */
  isFiller: boolean;
  /** The same, unless it stands beside a plain word. */
  isIdle: boolean;
  /** Set once a clause has read it. */
  isRead?: boolean;
}

export interface Home {
  today: Day;
  marks: NumberMarks;
  names: readonly NameIndex[];
}

const RANKED: Record<keyof typeof RANKINGS, Sort> = {
  dearest: { by: 'value', descending: true },
  cheapest: { by: 'value', descending: false },
  paidMost: { by: 'purchasePrice', descending: true },
  paidLeast: { by: 'purchasePrice', descending: false },
  newest: { by: 'purchaseDate', descending: true },
  oldest: { by: 'purchaseDate', descending: false },
  alphabetical: { by: 'name', descending: false },
};

const { not, lacking, having, and, or } = GLUE;
const FILLERS = `${GLUE.filler}, ${GLUE.determiner}`;
const GLUES = { not, lacking, having, and, or, filler: FILLERS };

/** "The 5 most expensive", "cheapest first", "sorted by price, low to high". */
function readSort(cursor: Cursor): Sort | null {
  return cursor.longest<Sort>(
    () => {
      if (cursor.endOf(RANKINGS.dearest) === cursor.at) cursor.take(ORDERING.top);
      if (!cursor.match(/^\d\d?$/)) readSpelledNumber(cursor);
      const ranking = cursor.choose(RANKINGS);
      cursor.take(ORDERING.first);
      return ranking && RANKED[ranking];
    },
    () => {
      const by = cursor.take(ORDERING.by) && cursor.choose(SORT_KEYS);
      if (!by) return null;
      const direction = cursor.choose(DIRECTIONS);
      return direction ? { by, descending: direction === 'descending' } : firstSortBy(by);
    },
  );
}

const LEADS: [phrases: string, subjects: Named['subject'][]][] = [
  [GLUE.placing, ['location', 'category']],
  [GLUE.making, ['brand']],
  [GLUE.from, ['location', 'brand', 'category']],
];

function readNamed(cursor: Cursor, names: Home['names']): Meaning | null {
  const start = cursor.at;
  const meaning = cursor.longest<Meaning>(
    () => {
      const named = readName(cursor, names);
      return named && { named };
    },
    ...LEADS.map(([phrases, subjects]) => () => {
      const all = cursor.take(phrases) ? (readName(cursor, names) ?? []) : [];
      const named = subjects.flatMap((wanted) => all.filter(({ subject }) => subject === wanted));
      return named.length > 0 && { named, isLed: true };
    }),
  );
  if (!meaning?.named) return null;
  const isLed = cursor.take(GLUE.afterName) || meaning.isLed;
  const saysCategory = cursor.tokens
    .slice(start, cursor.at)
    .some(({ word }) => word === GLUE.category);
  const categories = meaning.named.filter(({ subject }) => saysCategory && subject === 'category');
  return { named: categories.length > 0 ? categories : meaning.named, isLed };
}

/** A word that only the search can have a use for. */
export const isPlain = (part: Part): boolean =>
  !part.isRead && !part.isFiller && !part.isIdle && !part.named;

export const isAboutMoney = (part: Part | undefined): boolean =>
  part?.topic === 'value' || part?.topic === 'purchasePrice';

function readMeaning(cursor: Cursor, home: Home, previous: Part | undefined): Meaning | null {
  const as =
    <Key extends keyof Meaning>(key: Key, read: () => Meaning[Key] | null) =>
    (): Meaning | null => {
      const found = read();
      return found ? { [key]: found } : null;
    };
  const amount = as('amount', () => readAmountRange(cursor, home.marks));
  const time = as('time', () => readTime(cursor, home.today));
  return cursor.longest<Meaning>(
    // "Between 2000 and 2020" may be either.
    ...(isAboutMoney(previous) ? [amount, time] : [time, amount]),
    as('sort', () => readSort(cursor)),
    () => {
      const topic = cursor.choose(TOPICS);
      cursor.take(GLUE.set);
      // "Lent" needs no "with" to say that there is a borrower.
      return topic && { topic, ...(topic === 'lentTo' && { isOwned: true }) };
    },
    () => readNamed(cursor, home.names),
    () => {
      const topic = cursor.choose(LACKS);
      return topic && { topic, isNegated: true };
    },
    () => {
      const mayLack = cursor.sees(GLUE.lacking);
      const parting = cursor.choose(PARTINGS);
      // What is lost may as well be the receipt.
      return parting && { parting, ...(mayLack && { glue: 'lacking' as const }) };
    },
    as('state', () => cursor.choose(STATES)),
    as('isSoonest', () => cursor.take(ORDERING.soonest)),
    as('glue', () => cursor.choose(GLUES)),
  );
}

function readPart(cursor: Cursor, home: Home, previous: Part | undefined): Part {
  const from = cursor.at;
  const fillerEnd = cursor.endOf(FILLERS);
  const idleEnd = cursor.endOf(GLUE.idle);
  const named = readName(cursor, home.names) ?? undefined;
  const nameEnd = cursor.at;
  cursor.at = from;
  const meaning = readMeaning(cursor, home, previous);
  if (!meaning) cursor.at += 1;
  const to = cursor.at;
  if (fillerEnd === to && !named && cursor.tokens[to - 1]?.isInName)
    return { from, to, isFiller: false, isIdle: false };
  // A category may be called "Photos", and a box "2021".
  return {
    named: nameEnd === to ? named : undefined,
    ...meaning,
    from,
    to,
    isFiller: fillerEnd === to,
    isIdle: idleEnd === to,
  };
}

/** Cuts the rest of the text into parts. Words such as "not" and "with" become marks on the next. */
export function readParts(cursor: Cursor, home: Home): Part[] {
  const parts: Part[] = [];
  let marks: Partial<Part> = {};
  while (cursor.word !== '') {
    const previous = parts.findLast((each) => each.topic ?? !each.isFiller);
    const part = readPart(cursor, home, previous);
    const { glue, from } = part;
    if (glue === 'not') marks = { from, ...marks, isNegated: true };
    else if (glue === 'or') marks = { from, ...marks, isJoined: true };
    else if (glue === 'and') marks.isJoined = true;
    else if (glue === 'having') marks.isOwned = true;
    else if (glue !== 'filler') {
      parts.push({ ...part, ...marks });
      marks = {};
    }
  }
  // Beside another deadline, "expiry" is what that one does: "warranty expiry soon".
  const hasKind = parts.some(({ topic }) => topic === 'warranty' || topic === 'contract');
  return parts.map((part) =>
    hasKind && part.topic === 'expiry' ? { ...part, topic: undefined, state: 'expiring' } : part,
  );
}
