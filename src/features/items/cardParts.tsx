import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ItemSummary } from '@/core/model';
import type { Span } from '@/core/search/results';
import { useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Pill } from '@/ui/Pill';
import { space } from '@/ui/theme';

import { Highlighted } from './Highlighted';

// These take plain values and not the item, so that they are kept where its successor is alike.

/** The characters that a line holds even on a narrow card. */
const SHORT_LINE = 12;

/** A text is cut short only where that cannot hide why the item was found. */
export const linesFor = (lines: number, spans?: readonly Span[]): number | undefined =>
  spans?.some(([, end]) => end > lines * SHORT_LINE) ? undefined : lines;

interface FilingProps extends Pick<ItemSummary, 'categoryName' | 'categoryColor' | 'locationPath'> {
  status: string | false;
  categorySpans?: readonly Span[];
  locationSpans?: readonly Span[];
}

export const Filing = memo(function Filing({
  status,
  categoryName,
  categoryColor,
  categorySpans,
  locationPath,
  locationSpans,
}: FilingProps): ReactElement | null {
  if (!status && !categoryName && !locationPath) return null;
  return (
    <View style={styles.filing}>
      {status && (
        <AppText variant="smallStrong" tone="danger">
          {status}
        </AppText>
      )}
      {categoryName && (
        <Pill color={categoryColor}>
          <Highlighted text={categoryName} spans={categorySpans} />
        </Pill>
      )}
      {locationPath && (
        <AppText
          variant="small"
          tone="muted"
          numberOfLines={linesFor(2, locationSpans)}
          style={layout.shrink}
        >
          <Highlighted text={locationPath} spans={locationSpans} />
        </AppText>
      )}
    </View>
  );
});

export const Worth = memo(function Worth({
  valueMinor,
  quantity,
  style,
}: Pick<ItemSummary, 'valueMinor' | 'quantity'> & { style: ViewStyle }): ReactElement {
  const { money } = useOwnerSetup();
  return (
    <View style={style}>
      {valueMinor !== null && <AppText variant="control">{money.format(valueMinor)}</AppText>}
      {quantity > 1 && (
        <AppText variant="small" tone="muted">
          {itemCopy.list.pieces(quantity)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  filing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});
