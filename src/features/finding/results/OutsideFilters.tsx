import type { ReactNode } from 'react';

import type { ItemQuery } from '@/core/query/query';
import type { Reader } from '@/db/types';
import { searchCopy } from '@/i18n/search';
import { filterToSql } from '@/repositories/query/conditions';
import type { QueryScope } from '@/repositories/query/scope';
import { countMatchesOutside } from '@/repositories/search/matching';

import { useQueryRead } from '../useQueryRead';
import { UnlistedLine } from './UnlistedLine';

const countOutside = (sql: Reader, query: ItemQuery, scope: QueryScope): Promise<number> =>
  countMatchesOutside(sql, query.text, filterToSql(query.conditions, scope));

/** Says that filters hide some of what the text finds, so that it is not taken for not owned. */
export function OutsideFilters({
  query,
  onShow,
}: {
  query: ItemQuery;
  onShow: () => void;
}): ReactNode {
  const { data: count } = useQueryRead(countOutside, query);
  if (!count) return null;
  return (
    <UnlistedLine
      text={searchCopy.outsideFilters(count)}
      showLabel={searchCopy.showOutsideLabel}
      onShow={onShow}
    />
  );
}
