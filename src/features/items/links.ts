import { router, useLocalSearchParams, type Href } from 'expo-router';

import { encodeQuery } from '@/core/query/codec';
import { inGroup, type ItemQuery } from '@/core/query/query';
import type { GroupKind } from '@/core/model';

export function openItem(id: string): void {
  router.push({ pathname: '/item/[id]', params: { id } });
}

export const placePage = (id: string): Href => ({ pathname: '/place/[id]', params: { id } });

export const openPlace = (id: string): void => router.push(placePage(id));

/** "Add here" names a place, and each screen on the way to the editor hands it on. */
export type PlaceParams = { place?: string };

export function usePlaceParams(): PlaceParams {
  const { place } = useLocalSearchParams<PlaceParams>();
  return place ? { place } : {};
}

/** Shows the Item List on a query, from a tab or from any screen above the tabs. */
export function openList(query: ItemQuery): void {
  const href = { pathname: '/', params: { q: encodeQuery(query) } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openGroup(kind: GroupKind, id: string | null): void {
  openList(inGroup(kind, id));
}
