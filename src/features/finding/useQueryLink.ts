import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { decodeQuery } from '@/core/query/codec';
import { ALL_ITEMS } from '@/core/query/query';
import { filterCopy } from '@/i18n/filters';
import { showFailure } from '@/ui/toast';

import { useListState } from './listState';

/** Takes over the query in the link's `q`, and removes it so that the same link works again. */
export function useQueryLink(): void {
  const { q } = useLocalSearchParams<{ q?: string }>();
  const navigation = useNavigation<{ setParams: (params: { q: undefined }) => void }>();
  const { show, typed } = useListState();
  const follow = useEffectEvent((link: string) => {
    const query = decodeQuery(link);
    show(query ?? ALL_ITEMS);
    if (!query) showFailure(filterCopy.badLink);
  });
  useEffect(() => {
    if (q !== undefined) follow(String(q));
  }, [q]);
  // On a page load the navigator mounts last and puts `q` back, so this runs again once the link is shown.
  useEffect(() => {
    if (q !== undefined) navigation.setParams({ q: undefined });
  }, [q, navigation, typed]);
}
