import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNarrowed, type ItemQuery } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { filterCopy, selectionCopy } from '@/i18n/filters';
import { describeError } from '@/i18n/problems';
import { findAllIds, findTotals } from '@/repositories/query/finding';
import { Button } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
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

  const { ids, choose } = selection;
  const selectAll = (): void =>
    void run(async () => choose(await db.read((sql) => findAllIds(sql, query, scope))));
  const hasAll = ids !== null && ids.size === totals?.count;
  return (
    <Inline style={styles.line}>
      <LiveText
        variant="smallStrong"
        tone={error ? 'danger' : 'muted'}
        quiet={!isNarrowed(query)}
        testID="list-totals"
        style={layout.grow}
      >
        {error ? describeError(error) : line}
      </LiveText>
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
