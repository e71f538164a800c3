import { GROUP_KINDS, type Catalog, type Group, type GroupKind } from '../model';
import { matchesWords } from '../search/matchesWords';
import { conditionOn, withCondition, type ItemQuery } from './query';

export interface GroupSuggestion {
  kind: GroupKind;
  group: Group;
  /** The query with the group as a filter, in place of the words that named it. */
  query: ItemQuery;
}

const MOST_SUGGESTED = 5;
const MOST_WORDS = 8;

export function suggestGroups(query: ItemQuery, catalog: Catalog): GroupSuggestion[] {
  const words = query.text.split(/\s+/).filter(Boolean);
  // One letter starts too many names to mean any of them.
  const telling = words
    .slice(0, MOST_WORDS)
    .filter((word) => word.length > 1)
    .join(' ');
  if (telling === '') return [];
  return GROUP_KINDS.filter((kind) => !conditionOn(query, kind))
    .flatMap((kind) =>
      catalog[kind]
        .filter(({ name }) => matchesWords(telling, name))
        .map((group) => ({ kind, group })),
    )
    .map((match) => ({
      ...match,
      rest: words.filter(
        (word, index) => index >= MOST_WORDS || !matchesWords(word, match.group.path),
      ),
    }))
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
