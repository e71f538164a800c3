import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemQuery } from '@/core/query/query';
import type { Reader } from '@/db/types';
import { searchCopy } from '@/i18n/search';
import { filterToSql } from '@/repositories/query/conditions';
import type { QueryScope } from '@/repositories/query/scope';
import { countMatchesOutside } from '@/repositories/search/matching';
import { Button } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
import { space, useTheme } from '@/ui/theme';

import { useQueryRead } from '../useQueryRead';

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
  const { colors, radius } = useTheme();
  const { data: count } = useQueryRead(countOutside, query);
  if (!count) return null;
  return (
    <Inline
      style={[styles.line, { backgroundColor: colors.accentSoft, borderRadius: radius.control }]}
    >
      <LiveText variant="small" style={layout.grow}>
        {searchCopy.outsideFilters(count)}
      </LiveText>
      <Button
        variant="plain"
        label={searchCopy.showOutside}
        spokenLabel={searchCopy.showOutsideLabel}
        onPress={onShow}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.md, paddingRight: space.xs, marginVertical: space.xs },
});
