import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { LIMITS } from '@/core/limits';
import { conditionOn, isNarrowed, isSearching, type ItemQuery } from '@/core/query/query';
import { clipLine } from '@/core/text';
import { filterCopy } from '@/i18n/filters';
import { importCopy } from '@/i18n/importing';
import { itemCopy } from '@/i18n/items';
import { conditionWords } from '@/i18n/queryWords';
import { findWiderQueries, type WiderQuery } from '@/repositories/query/counts';
import { Button } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';

import { WAYS_TO_ADD } from '../../items/AddChooser';
import { useItemAllowance } from '../../premium/useItemAllowance';
import { useListState } from '../listState';
import { useQueryRead } from '../useQueryRead';
import { useVocabulary } from '../useVocabulary';

const copy = filterCopy.empty;
const MOST_WIDER_QUERIES = 3;
const quoted = (text: string): string => clipLine(text.slice(0, 200), 40);

export function AddSearched({ text }: { text: string }): ReactElement {
  const { isFull } = useItemAllowance();
  const add = (): void =>
    router.push(
      isFull
        ? '/premium'
        : { pathname: '/item/new', params: { name: clipLine(text, LIMITS.nameLength) } },
    );
  return <Button variant="secondary" icon={Plus} label={copy.add(quoted(text))} onPress={add} />;
}

function FilteredOut({ query }: { query: ItemQuery }): ReactElement {
  const { change } = useListState();
  const words = useVocabulary(query);
  const { data, isPlaceholderData } = useQueryRead(findWiderQueries, query);
  const widerQueries = (isPlaceholderData ? undefined : data)?.slice(0, MOST_WIDER_QUERIES) ?? [];
  function nameOf({ lift }: WiderQuery): string {
    if (lift === 'text') return quoted(query.text);
    const condition = lift === 'conditions' ? undefined : conditionOn(query, lift);
    return condition ? conditionWords(condition, words) : copy.allFilters;
  }
  const [best] = widerQueries;
  return (
    <Placeholder
      emoji="🔍"
      title={copy.title}
      body={best ? copy.without(nameOf(best), best.count) : copy.filtered}
    >
      {widerQueries.map((wider) => (
        <Button
          key={wider.lift}
          variant="secondary"
          label={copy.lift(nameOf(wider), wider.count)}
          onPress={() => change((current) => ({ ...wider.query, sort: current.sort }))}
        />
      ))}
      {isSearching(query) && best?.lift === 'text' && <AddSearched text={query.text} />}
    </Placeholder>
  );
}

export function NoResults({ query }: { query: ItemQuery }): ReactElement {
  if (query.conditions.length > 0) return <FilteredOut query={query} />;
  if (isNarrowed(query)) {
    return (
      <Placeholder emoji="🔍" title={copy.title} body={copy.searched(quoted(query.text))}>
        <AddSearched text={query.text} />
      </Placeholder>
    );
  }
  return (
    <Placeholder emoji="📦" title={itemCopy.list.emptyTitle} body={itemCopy.list.emptyBody}>
      {WAYS_TO_ADD.map(({ href, icon, button }) => (
        <Button
          key={href}
          variant="plain"
          icon={icon}
          label={button}
          onPress={() => router.push(href)}
        />
      ))}
      <Button variant="plain" label={importCopy.title} onPress={() => router.push('/import')} />
    </Placeholder>
  );
}
