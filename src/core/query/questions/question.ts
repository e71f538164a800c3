import type { Catalog, Day } from '../../model';
import { toAsciiDigits, type NumberMarks } from '../../numbers';
import { ALL_ITEMS, queryOf, type ItemQuery } from '../query';
import { BUILT_IN_SUBJECTS } from '../subjects';
import {
  markRead,
  readAmounts,
  readEnquiry,
  readPartings,
  readPresence,
  readSorts,
  readStates,
  readTimes,
} from './clauses';
import { GLUE, OPENERS, ORDERING } from './english';
import { holdsKnownWord, markNames } from './knownWords';
import { readMentions } from './mentions';
import { indexBrands, indexGroups, namedBy, type Named } from './names';
import { isPlain, readParts, type Part } from './parts';
import { Cursor, tokensOf, type Token } from './tokens';

/** Typed text, read as more than words to search for. */
export interface Question {
  /** Its conditions and sort, and the words that are left to search for. */
  query: ItemQuery;
  /** It asks for nothing but what is in a place. */
  isPlace: boolean;
  /** Set where the whole text is this name of a place. */
  placeName?: string;
  /** All that follows "where is" or the like, which may be a name that only sounds like a filter. */
  sought?: string;
}

export interface QuestionScope {
  today: Day;
  catalog: Catalog;
  marks: NumberMarks;
  brands?: readonly string[];
}

const LONGEST_QUESTION = 200;
// More plain words than this are a product's title that happens to hold an "up to".
const MOST_PLAIN_WORDS = 5;

function placeQuestion(places: readonly Named[], placeName: string | undefined): Question {
  const values = [...new Set(places.map(({ id }) => id))];
  const query = queryOf({ conditions: [{ subject: 'location', op: 'anyOf', values }] });
  return { query, isPlace: true, placeName };
}

/** Moves past "can you tell me where I put the". */
function readOpeners(cursor: Cursor): Set<keyof typeof OPENERS> {
  const openers = new Set<keyof typeof OPENERS>();
  const isAtName = (): boolean => cursor.tokens[cursor.at]?.isInName ?? false;
  while (!isAtName()) {
    const opener = cursor.choose(OPENERS);
    if (!opener) break;
    openers.add(opener);
    if (!cursor.sees(OPENERS.seeking)) cursor.take(GLUE.auxiliary);
  }
  // The list is sorted and never cut short, so "top 3" adds nothing.
  cursor.longest(() => cursor.take(ORDERING.top) && cursor.match(/^\d\d?$/) && cursor.word !== '');
  while (openers.has('seeking') && cursor.take(GLUE.determiner));
  return openers;
}

/** The parts as they were typed. Those that stood side by side keep what stood between them. */
function textOf(parts: readonly Part[], tokens: readonly Token[], typed: string): string {
  return parts
    .map(({ from, to }, index) => {
      const goesOn = parts[index - 1]?.to === from;
      const start = goesOn ? tokens[from - 1]?.end : tokens[from]?.start;
      return (goesOn ? '' : ' ') + typed.slice(start, tokens[to - 1]?.end);
    })
    .join('')
    .trim();
}

/** Marks idle words as read, as long as something else is said. */
function dropIdleWords(parts: readonly Part[]): void {
  const isAlone = ({ from, to }: Part): boolean =>
    !parts.some((other) => isPlain(other) && (other.to === from || other.from === to));
  const idle = parts.filter(
    (part) => part.isIdle && !part.named && !part.isNegated && isAlone(part),
  );
  if (parts.some((part) => !idle.includes(part) && (part.isRead ?? !part.isFiller)))
    markRead(...idle);
}

const SHEET_ORDER: readonly string[] = Object.keys(BUILT_IN_SUBJECTS);

/** Null for text that is only words to search for. */
export function readQuestion(text: string, scope: QuestionScope): Question | null {
  if (text.length > LONGEST_QUESTION) return null;
  const { today, catalog, marks, brands = [] } = scope;
  const typed = toAsciiDigits(text);
  const tokens = tokensOf(typed);
  const groups = indexGroups(catalog);
  const places = namedBy(tokens, [groups]).filter(
    ({ subject, isByOtherName }) => subject === 'location' && !isByOtherName,
  );
  if (places.length > 0) return placeQuestion(places, places[0]?.name);
  if (!holdsKnownWord(tokens)) return null;

  const cursor = new Cursor(markNames(tokens));
  const openers = readOpeners(cursor);
  const opened = cursor.at;
  const parts = readParts(cursor, { today, marks, names: [groups, indexBrands(brands)] });
  const clauses = [readAmounts, readTimes, readStates, readPresence, readPartings, readSorts];
  const said = [...(openers.has('enquiring') ? [readEnquiry] : []), ...clauses].reduce(
    (query, clause) => clause(parts, query, today),
    ALL_ITEMS,
  );
  dropIdleWords(parts);
  const { conditions, sort } = readMentions(parts, said, catalog);
  const plain = parts.filter((part) => !part.isRead && (!part.isFiller || part.isNegated));

  const first = parts.find((part) => part.isRead ?? !part.isFiller);
  const trailing = tokens.length - (parts.at(-1)?.to ?? 0);
  const isClosed = tokens.length > 1 && GLUE.closing.split('|').includes(tokens.at(-1)?.word ?? '');
  const isFramed = first ? first.from > 0 || trailing > 1 || isClosed : opened > 1;
  const saysMore =
    said !== ALL_ITEMS || parts.some((part) => part.isRead && (part.isLed ?? part.isNegated));
  if (!(isFramed || saysMore) || (opened === 0 && plain.length > MOST_PLAIN_WORDS)) return null;

  const query = queryOf({
    text: textOf(plain, tokens, typed),
    conditions: [...conditions].sort(
      (a, b) => SHEET_ORDER.indexOf(a.subject) - SHEET_ORDER.indexOf(b.subject),
    ),
    sort,
  });
  const [only, second] = conditions;
  const namesPlace =
    only?.subject === 'location' && only.op === 'anyOf' && !only.values.includes(null);
  return {
    query,
    isPlace: namesPlace && !second && !sort && query.text === '',
    sought: openers.has('seeking')
      ? typed.slice(tokens[opened]?.start ?? typed.length, tokens.at(-1)?.end)
      : undefined,
  };
}
