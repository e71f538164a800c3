import { router } from 'expo-router';

import { encodeQuery } from '@/core/query/codec';
import { ALL_ITEMS, withCondition, type ItemQuery } from '@/core/query/query';
import type { GroupKind } from '@/core/model';

export function openItem(id: string): void {
  router.push({ pathname: '/item/[id]', params: { id } });
}

/** Shows the Item List on a query, from a tab or from any screen above the tabs. */
export function openList(query: ItemQuery): void {
  const href = { pathname: '/', params: { q: encodeQuery(query) } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** A null id lists the items that have no category, or no location. */
export function openGroup(kind: GroupKind, id: string | null): void {
  openList(withCondition(ALL_ITEMS, kind, { op: 'anyOf', values: [id] }));
}
