import { addDays } from '../../days';
import type { Day } from '../../model';
import { GONE_REASONS } from '../../ownership';
import { conditionOn, firstSortBy, withCondition, type Comparison, type ItemQuery } from '../query';
import { BUILT_IN_SUBJECTS, type BuiltInSubject, type SubjectType } from '../subjects';
import { isAboutMoney, isPlain, type Part, type Topic } from './parts';
import { SOON_DAYS } from './times';

/** Each clause reads the parts that it has a use for, and adds what they say to the query. */
export type Clause = (parts: readonly Part[], query: ItemQuery, today: Day) => ItemQuery;

export function markRead(...parts: (Part | undefined)[]): void {
  for (const part of parts) if (part) part.isRead = true;
}

const typeAbout = (part: Part | undefined): SubjectType | undefined =>
  part?.topic && BUILT_IN_SUBJECTS[part.topic];
const namesDeadline = (part: Part | undefined): boolean => typeAbout(part) === 'deadline';

/** The nearest part that passes, looking back before looking ahead. */
function nearest(
  parts: readonly Part[],
  at: number,
  passes: (part: Part) => boolean,
): Part | undefined {
  return parts.slice(0, at).findLast(passes) ?? parts.slice(at + 1).find(passes);
}

/** "Over 100 and under 500" is one range. */
function narrow(query: ItemQuery, subject: BuiltInSubject, comparison: Comparison): ItemQuery {
  const earlier = conditionOn(query, subject);
  const both =
    earlier?.op === 'range' && comparison.op === 'range'
      ? { ...comparison, min: comparison.min ?? earlier.min, max: comparison.max ?? earlier.max }
      : comparison;
  return withCondition(query, subject, both);
}

const operandOf = (size: number | null): string | null =>
  size === null ? null : String(Number(size.toFixed(3)));

/** "Worth over 100", "paid no more than 50". Without a topic, an amount is the value. */
export const readAmounts: Clause = (parts, start) =>
  parts.reduce((query, part, at) => {
    if (!part.amount) return query;
    const [before, after] = [parts[at - 1], parts[at + 1]];
    const isOwnTopic = (each: Part): boolean =>
      isAboutMoney(each) && (each === before || !each.isNegated) && !each.isRead;
    const follows = after && isOwnTopic(after) && !parts[at + 2]?.amount ? after : undefined;
    const topic = parts.slice(0, at).findLast(isOwnTopic) ?? follows;
    const { min, max, isBare, isPaid } = part.amount;
    const isNegated = part.isNegated ?? topic?.isNegated;
    const isBacked =
      (topic && topic === before) ?? (min !== max && (before?.named ?? after?.isIdle));
    if ((isBare && !isBacked) || (isNegated && min !== null && max !== null)) return query;
    markRead(part, topic);
    const continued = before?.amount && nearest(parts, at, isAboutMoney);
    const [low, high] = isNegated ? [max, min] : [min, max];
    const subject = (topic ?? continued)?.topic ?? (isPaid ? 'purchasePrice' : 'value');
    return narrow(query, subject, { op: 'range', min: operandOf(low), max: operandOf(high) });
  }, start);

const IMPLIED_DEADLINES: Partial<Record<NonNullable<Part['state']>, Topic>> = {
  expiring: 'expiry',
  expired: 'expiry',
  unexpired: 'expiry',
  covered: 'warranty',
  uncovered: 'warranty',
  overdue: 'deadline',
};
/** Other states, such as "end" and "active", are plain words unless a deadline is named. */
const impliedBy = ({ state }: Part): Topic | undefined => state && IMPLIED_DEADLINES[state];
const isPastTense = ({ state }: Part): boolean => state === 'ended' || state === 'expired';
const hasEnded = (part: Part): boolean =>
  isPastTense(part) || ['over', 'uncovered', 'overdue'].includes(part.state ?? '');
const isEnding = (part: Part | undefined): boolean =>
  part?.state === 'ending' || part?.state === 'expiring';

/** The deadline that a state is said of: "warranty has expired", "expired food", "due". */
function deadlineOf(parts: readonly Part[], state: Part): [Topic, Part | undefined] {
  const at = parts.indexOf(state);
  const isOpen = (each: Part): boolean => namesDeadline(each) && !each.isRead;
  const next = parts[at + 1];
  const topic = next && isOpen(next) ? next : nearest(parts, at, isOpen);
  return [topic?.topic ?? impliedBy(state) ?? 'deadline', topic];
}

/** The same days, said in a way that the subject's type allows. Null where there is none. */
function fitted(comparison: Comparison, isDeadline: boolean, today: Day): Comparison | null {
  if (comparison.op === 'nextDays' && !isDeadline) return null;
  return comparison.op === 'lastDays' && isDeadline
    ? { op: 'range', min: addDays(today, -comparison.days), max: today }
    : comparison;
}

function opposite(comparison: Comparison | null): Comparison | null {
  if (comparison?.op !== 'range' || (comparison.min && comparison.max)) return null;
  const { min, max } = comparison;
  return { op: 'range', min: max && addDays(max, 1), max: min && addDays(min, -1) };
}

/** "Bought last year", "warranty ends soon". Without a topic, a time is that of the purchase. */
export const readTimes: Clause = (parts, start, today) =>
  parts.reduce((query, part, at) => {
    if (!part.time) return query;
    const isBeside = (each: Part): boolean => Math.abs(parts.indexOf(each) - at) === 1;
    const isVerb = (each: Part): boolean =>
      (isEnding(each) || hasEnded(each)) && (isBeside(each) || !!impliedBy(each));
    const isDated = (each: Part): boolean =>
      ['deadline', 'itemDate', 'stamp'].includes(typeAbout(each) ?? '') &&
      // In "under warranty from last year" the warranty has been spoken for.
      (parts[parts.indexOf(each) - 1]?.state !== 'running' || isVerb(each));
    const anchor = nearest(parts, at, (each) => isDated(each) || isVerb(each));
    // "Sold last year" says nothing of the purchase.
    if (!anchor && (part.time.isBare || parts.some(({ parting }) => parting))) return query;

    const [subject, topic] = anchor?.state
      ? deadlineOf(parts, anchor)
      : [anchor?.topic ?? 'purchaseDate'];
    const isDeadline = BUILT_IN_SUBJECTS[subject] === 'deadline';
    const said = fitted(
      part.time.toComparison(isDeadline && !parts.some(isPastTense)),
      isDeadline,
      today,
    );
    const comparison = (part.isNegated ?? anchor?.isNegated) ? opposite(said) : said;
    const isBound = comparison?.op === 'range' && !(comparison.min && comparison.max);
    // One condition cannot say "in 2021 or in 2024".
    if (!comparison || (part.isJoined && !isBound && conditionOn(query, subject))) return query;
    // The time says all that "ends", "valid" or "left" would.
    const states = parts.filter(
      (each) => isDeadline && each.state && deadlineOf(parts, each)[0] === subject,
    );
    markRead(part, anchor, topic, ...states);
    return narrow(query, subject, comparison);
  }, start);

/** "Under warranty", "expired food", "what expires next". */
export const readStates: Clause = (parts, start) =>
  // In "ran out on the warranty" the verb counts, and not the "on".
  [...parts]
    .sort((a, b) => Number(a.isFiller) - Number(b.isFiller))
    .reduce((query, part) => {
      if (!part.state || part.isRead) return query;
      const [subject, topic] = deadlineOf(parts, part);
      const isApart = topic && Math.abs(parts.indexOf(topic) - parts.indexOf(part)) > 1;
      if (topic ? part.isFiller && isApart : !impliedBy(part)) return query;
      const soonest = isEnding(part) ? parts.find(({ isSoonest }) => isSoonest) : undefined;
      const isNegated = Boolean(part.isNegated ?? topic?.isNegated);
      const echoes = parts.filter(
        (each) => each.state && topic && deadlineOf(parts, each)[1] === topic,
      );
      markRead(part, topic, soonest, ...echoes);

      if (soonest)
        return { ...narrow(query, subject, { op: 'notPast' }), sort: firstSortBy('deadline') };
      if (isEnding(part))
        return narrow(
          query,
          subject,
          isNegated ? { op: 'notPast' } : { op: 'nextDays', days: SOON_DAYS },
        );
      return narrow(query, subject, { op: hasEnded(part) === isNegated ? 'notPast' : 'past' });
    }, start);

function presence(type: SubjectType | undefined, isThere: boolean): Comparison | null {
  if (type === 'group') return { op: isThere ? 'noneOf' : 'anyOf', values: [null] };
  if (type === 'stamp') return null;
  if (!isThere) return { op: 'unset' };
  if (type === 'deadline') return { op: 'notPast' };
  return type === 'file' || type === 'text' ? { op: 'set' } : null;
}

/** "No location", "with a photo", "receipt missing", "without photo or receipt". */
export const readPresence: Clause = (parts, start) => {
  let carried: boolean | undefined;
  return parts.reduce((query, part, at) => {
    const inherited = part.isJoined || parts[at - 1]?.to === part.from ? carried : undefined;
    carried = undefined;
    if (!part.topic || part.isRead) return query;
    const [before, after] = [parts[at - 1], parts[at + 1]];
    const denial = [before, after].find(
      (each) =>
        !each?.isRead &&
        (each?.glue === 'lacking' ||
          (each === before && each?.isNegated && (each.isFiller || each.isIdle))),
    );
    // "Located in the attic" and "not located in the attic" are about the attic.
    if (after?.isLed && part.isFiller && after.named?.[0]?.subject === part.topic) return query;
    if (part.isFiller && !part.isJoined && inherited !== undefined && !part.isNegated) return query;
    carried = part.isNegated || denial ? false : (part.isOwned ?? inherited);
    const comparison = carried === undefined ? null : presence(typeAbout(part), carried);
    if (!comparison) return query;
    markRead(part, denial);
    return withCondition(query, part.topic, comparison);
  }, start);
};

/** "What did I sell", "stolen tools", "no longer mine". */
export const readPartings: Clause = (parts, query) => {
  // Whoever types "lost keys" is looking for them.
  const isSought = ({ glue, to }: Part): boolean =>
    glue === 'lacking' && parts.some((next) => next.from === to && !next.isJoined && isPlain(next));
  const said = parts.filter(
    (part) => part.parting && !part.isRead && !part.isNegated && !part.named && !isSought(part),
  );
  if (said.length === 0) return query;
  markRead(...said);
  const values = GONE_REASONS.filter((reason) =>
    said.some(({ parting }) => parting === reason || parting === 'any'),
  );
  return withCondition(query, 'gone', { op: 'anyOf', values });
};

export const readSorts: Clause = (parts, query) => {
  const sorts = parts.filter(({ sort }) => sort);
  const last = sorts.at(-1);
  if (!last?.sort || last.isNegated) return query;
  // "The latest iPhone" is a model, which an older one must not pass for.
  const isModel =
    last.sort.by === 'purchaseDate' &&
    last.sort.descending &&
    parts.some((part) => part.from === last.to && isPlain(part));
  if (isModel) return query;
  const asksAdded =
    last.sort.by === 'purchaseDate' &&
    parts.some(({ topic, isRead }) => topic === 'added' && !isRead);
  markRead(...sorts);
  return { ...query, sort: asksAdded ? { ...last.sort, by: 'added' } : last.sort };
};

/** "When does the TV's warranty end": cards show what the list is sorted by. */
export const readEnquiry: Clause = (parts, query) => {
  if (parts.some(({ time, amount }) => time ?? (amount && !amount.isBare))) return query;
  const deadlines = parts.filter((part) => namesDeadline(part) || isEnding(part) || hasEnded(part));
  const asked = parts.find(
    ({ topic }) => topic === 'purchaseDate' || topic === 'purchasePrice' || topic === 'added',
  );
  const by = deadlines.length > 0 ? 'deadline' : (asked?.topic as 'added' | undefined);
  markRead(asked, ...deadlines);
  return by ? { ...query, sort: firstSortBy(by) } : query;
};
