import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FoundItem } from '@/core/search/results';
import { searchCopy } from '@/i18n/search';
import { AppText } from '@/ui/AppText';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme';

export type Cell = FoundItem | 'heading' | 'blank';

/** The cells of a list or grid in which the heading has a line of its own. */
export function withRelated(
  rows: readonly FoundItem[],
  related: readonly FoundItem[],
  columns: number,
): readonly Cell[] {
  if (related.length === 0) return rows;
  const blanksAfter = (count: number): Cell[] =>
    Array<Cell>((columns - (count % columns)) % columns).fill('blank');
  return [...rows, ...blanksAfter(rows.length), 'heading', ...blanksAfter(1), ...related];
}

/** It reaches across the blank cells beside it. */
export function RelatedHeading({ columns }: { columns: number }): ReactElement {
  return (
    <Inline wrap style={[styles.line, { width: `${100 * columns}%` }]}>
      <AppText variant="label" tone="muted" role="heading">
        {searchCopy.related}
      </AppText>
      <AppText variant="small" tone="muted">
        {searchCopy.notCounted}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', padding: space.xs, paddingTop: space.lg },
});
