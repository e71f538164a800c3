import { GROUP_KINDS, type Catalog, type Group, type GroupKind } from '../model';
import { matchesWords, nameSpellings, typedSpellings } from '../search/matchesWords';
import { conditionOn, withCondition, type ItemQuery } from './query';

export interface GroupSuggestion {
  kind: GroupKind;
  group: Group;
  /** The query with the group as a filter, in place of the words that named it. */
  query: ItemQuery;
}

const MOST_SUGGESTED = 5;
const MOST_WORDS = 8;

// Every key looks through every name, so each is read only once.
const spelled = { name: new WeakMap<Group, string[]>(), path: new WeakMap<Group, string[]>() };

function spell(group: Group, part: keyof typeof spelled): string[] {
  const words = spelled[part].get(group) ?? nameSpellings(group[part]);
  spelled[part].set(group, words);
  return words;
}

export function suggestGroups(query: ItemQuery, catalog: Catalog): GroupSuggestion[] {
  const words = query.text.split(/\s+/).filter(Boolean);
  // One letter starts too many names to mean any of them.
  const telling = words
    .slice(0, MOST_WORDS)
    .filter((word) => word.length > 1)
    .join(' ');
  if (telling === '') return [];
  const typed = typedSpellings(telling);
  const typedApart = words.slice(0, MOST_WORDS).map(typedSpellings);
  return GROUP_KINDS.filter((kind) => !conditionOn(query, kind))
    .flatMap((kind) =>
      catalog[kind]
        .filter((group) => matchesWords(typed, spell(group, 'name')))
        .map((group) => ({ kind, group })),
    )
    .map((match) => {
      const path = spell(match.group, 'path');
      return { ...match, rest: words.filter((_, at) => !matchesWords(typedApart[at] ?? [], path)) };
    })
    .sort((a, b) => a.rest.length - b.rest.length || a.group.name.length - b.group.name.length)
    .slice(0, MOST_SUGGESTED)
    .map(({ kind, group, rest }) => ({
      kind,
      group,
      query: withCondition({ ...query, text: rest.join(' ') }, kind, {
        op: 'anyOf',
        values: [group.id],
      }),
    }));
}
