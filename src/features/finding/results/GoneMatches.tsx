import type { ReactNode } from 'react';

import { NO_LONGER_OWNED } from '@/core/ownership';
import { isSearching, withCondition, type ItemQuery } from '@/core/query/query';
import type { Reader } from '@/db/types';
import { ownershipCopy as copy } from '@/i18n/ownership';
import { hasGone } from '@/repositories/owned';
import { countMatches } from '@/repositories/query/counts';
import type { QueryScope } from '@/repositories/query/scope';
import { useAfterPaint } from '@/ui/useAfterPaint';

import type { ListMoves } from '../listState';
import { useQueryRead } from '../useQueryRead';
import { UnlistedLine } from './UnlistedLine';

const amongGone = (query: ItemQuery): ItemQuery => withCondition(query, 'gone', NO_LONGER_OWNED);

async function countGoneMatches(sql: Reader, query: ItemQuery, scope: QueryScope): Promise<number> {
  return (await hasGone(sql)) ? countMatches(sql, amongGone(query), scope) : 0;
}

export function GoneMatches({
  query,
  onChange,
}: {
  query: ItemQuery;
  onChange: ListMoves['change'];
}): ReactNode {
  const { data: count } = useQueryRead(countGoneMatches, useAfterPaint(query));
  if (!count) return null;
  return (
    <UnlistedLine
      text={isSearching(query) ? copy.matches(count) : copy.items(count)}
      showLabel={copy.show}
      onShow={() => onChange(amongGone)}
    />
  );
}
