import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { isNarrowed, type ItemQuery } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { filterCopy, selectionCopy } from '@/i18n/filters';
import { describeError } from '@/i18n/problems';
import { findAllIds, findTotals } from '@/repositories/query/finding';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { space } from '@/ui/theme';

import type { Selection } from '../selection/useSelection';
import { useQueryRead } from '../useQueryRead';

/** The count and value of every match. It is asked for once their first rows are drawn. */
export function TotalsLine({
  query,
  selection,
}: {
  query: ItemQuery;
  selection: Selection;
}): ReactElement {
  const { db } = useApp();
  const { money, scope } = useOwnerSetup();
  const { data: totals, error } = useQueryRead(findTotals, query);
  const { run } = useAction();
  const line = totals ? filterCopy.totals(totals.count, money.format(totals.totalMinor)) : '';

  // iOS has no live regions.
  const spoken = Platform.OS === 'ios' && isNarrowed(query) ? line : '';
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const { ids, choose } = selection;
  const selectAll = (): void =>
    void run(async () => choose(await db.read((sql) => findAllIds(sql, query, scope))));
  const hasAll = ids !== null && ids.size === totals?.count;
  return (
    <Inline style={styles.line}>
      <AppText
        variant="smallStrong"
        tone={error ? 'danger' : 'muted'}
        aria-live="polite"
        testID="list-totals"
        style={layout.grow}
      >
        {error ? describeError(error) : line}
      </AppText>
      {ids && !hasAll ? (
        <Button variant="plain" label={selectionCopy.all} onPress={selectAll} />
      ) : (
        <Button
          variant="plain"
          label={ids ? selectionCopy.none : selectionCopy.start}
          onPress={() => choose([])}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginRight: -space.sm, marginBottom: -space.xs } });
