import { isTopLevel } from '../../locations';
import { GROUP_KINDS, type Catalog } from '../../model';
import { hasDigit } from '../../search/words';
import { conditionOn, withCondition, type Comparison, type ItemQuery } from '../query';
import { markRead } from './clauses';
import type { Named } from './names';
import type { Part } from './parts';

/** A part that stands for one or several of the owner's names, all of one subject. */
interface Mention {
  part: Part;
  subject: Named['subject'];
  named: Named[];
  isNegated: boolean;
}

const isLoose = ({ isRead, isFiller, named }: Part): boolean => !isRead && (!isFiller || !!named);

/** The unread parts that stand right beside one another: "makita cordless drill". */
function runsOf(parts: readonly Part[]): Part[][] {
  const runs: Part[][] = [];
  for (const part of parts.filter(isLoose)) {
    const run = runs.at(-1);
    const goesOn = run?.at(-1)?.to === part.from && !part.isJoined && !part.isNegated;
    if (run && goesOn) run.push(part);
    else runs.push([part]);
  }
  return runs;
}

/** Undefined where the name is better left to the search, which looks at all three as well. */
function subjectOf(
  part: Part,
  run: readonly Part[],
  earlier: Mention | undefined,
): Named['subject'] | undefined {
  const subjects = part.named?.map(({ subject }) => subject) ?? [];
  const isListed =
    earlier && (part.isJoined ?? (earlier.part.isLed && earlier.part.to === part.from));
  const isPartOfName = !part.isLed && run.some(({ named }) => !named);
  if (isPartOfName) return undefined;
  if (isListed && subjects.includes(earlier.subject)) return earlier.subject;
  // In "kitchen appliances" only one of the two can be the category.
  const hasCategory = run.some(
    (other) => other !== part && other.named?.every(({ subject }) => subject === 'category'),
  );
  // A box is often called after a thing, as in "wardrobe under 500".
  const isPlainlyPlace =
    part.isLed ||
    part.isNegated ||
    run.length > 1 ||
    part.named?.some(
      (each) => each.subject === 'location' && (isTopLevel(each) || hasDigit(each.name)),
    );
  return subjects.find((subject) =>
    subject === 'category' ? !hasCategory : subject === 'brand' || isPlainlyPlace,
  );
}

function mentionsIn(parts: readonly Part[]): Mention[] {
  const mentions: Mention[] = [];
  for (const run of runsOf(parts)) {
    for (const part of run) {
      const earlier = mentions.at(-1);
      const subject = subjectOf(part, run, earlier);
      if (!subject) continue;
      const before = parts[parts.indexOf(part) - 1];
      const denial = before?.isFiller && before.isNegated && !before.isRead ? before : undefined;
      const goesOn = earlier?.subject === subject && earlier.part === before && earlier.isNegated;
      markRead(denial);
      mentions.push({
        part,
        subject,
        named: part.named?.filter((each) => each.subject === subject) ?? [],
        isNegated: Boolean(part.isNegated ?? denial ?? goesOn),
      });
    }
  }
  return mentions;
}

/** In "box 1 in the garage" the room only says which Box 1 is meant. */
function idsOf(mentions: readonly Mention[]): string[] {
  const all = mentions.flatMap(({ named }) => named);
  const boxes = all.filter(({ parentId }) => all.some(({ id }) => id === parentId));
  const isPath = boxes.length > 0 && !mentions.some(({ part }) => part.isJoined);
  return [...new Set((isPath ? boxes : all).map(({ id }) => id))];
}

function compareGroups(mentions: readonly Mention[], groups: Catalog['location']): Comparison {
  const wanted = idsOf(mentions.filter(({ isNegated }) => !isNegated));
  const unwanted = idsOf(mentions.filter(({ isNegated }) => isNegated));
  if (wanted.length === 0) return { op: 'noneOf', values: unwanted };
  const cutsIntoRoom = groups.some(
    ({ id, parentId }) => unwanted.includes(id) && wanted.includes(parentId ?? ''),
  );
  if (!cutsIntoRoom) return { op: 'anyOf', values: wanted };
  // A subject has one condition, so "the garage but not box 1" rules out everywhere else.
  const elsewhere = groups.filter((group) => isTopLevel(group) && !wanted.includes(group.id));
  return { op: 'noneOf', values: [...unwanted, ...elsewhere.map(({ id }) => id), null] };
}

/** "Tools", "not in the bedroom or the office", "by Makita". */
export function readMentions(
  parts: readonly Part[],
  start: ItemQuery,
  catalog: Catalog,
): ItemQuery {
  const mentions = mentionsIn(parts);
  const about = (wanted: Named['subject']): Mention[] =>
    conditionOn(start, wanted) ? [] : mentions.filter(({ subject }) => subject === wanted);
  let query = start;
  for (const kind of GROUP_KINDS) {
    const groups = about(kind);
    if (groups.length > 0) query = withCondition(query, kind, compareGroups(groups, catalog[kind]));
    markRead(...groups.map(({ part }) => part));
  }
  // The filter takes one brand, and cannot rule one out.
  const [brand, second] = about('brand');
  const value = brand?.named[0]?.name;
  if (!value || second || brand.isNegated) return query;
  markRead(brand.part);
  return withCondition(query, 'brand', { op: 'equals', value });
}
