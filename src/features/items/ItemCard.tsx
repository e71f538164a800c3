import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoundItem, Span } from '@/core/search/results';
import { useOwnerSetup } from '@/hooks/useApp';
import { DEADLINE_COPY } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { lendingCopy } from '@/i18n/lending';
import { ownershipCopy } from '@/i18n/ownership';
import { AppText } from '@/ui/AppText';
import { Column, Inline, layout, useCardStyle } from '@/ui/layout';
import { CheckMark } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { HiddenMatches } from './HiddenMatches';
import { Highlighted } from './Highlighted';
import { Thumbnail } from './Thumbnail';

interface ItemCardProps {
  item: FoundItem;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
  grid?: boolean;
  /** Set while items are being picked. */
  selected?: boolean;
}

/** The characters that a line holds even on a narrow card. */
const SHORT_LINE = 12;

/** A text is cut short only where that cannot hide why the item was found. */
const linesFor = (lines: number, spans?: readonly Span[]): number | undefined =>
  spans?.some(([, end]) => end > lines * SHORT_LINE) ? undefined : lines;

export const ItemCard = memo(function ItemCard({
  item,
  onPress,
  onLongPress,
  grid,
  selected,
}: ItemCardProps): ReactElement {
  const { money, scope } = useOwnerSetup();
  const { colors } = useTheme();
  const hasExpired = item.expiryDate !== null && item.expiryDate < scope.today;
  const status = item.goneReason
    ? ownershipCopy.reasons[item.goneReason]
    : hasExpired && DEADLINE_COPY.expiry.ended;
  const picking = selected !== undefined;
  const name = (
    <AppText variant="strong" numberOfLines={linesFor(2, item.marks?.name)}>
      <Highlighted text={item.name} spans={item.marks?.name} />
    </AppText>
  );
  const about = (
    <>
      {(status || item.categoryName || item.locationPath) && (
        <Inline wrap style={styles.places}>
          {status && (
            <AppText variant="smallStrong" tone="danger">
              {status}
            </AppText>
          )}
          {item.categoryName && (
            <Pill color={item.categoryColor}>
              <Highlighted text={item.categoryName} spans={item.marks?.categoryName} />
            </Pill>
          )}
          {item.locationPath && (
            <AppText
              variant="small"
              tone="muted"
              numberOfLines={linesFor(1, item.marks?.locationPath)}
              style={layout.shrink}
            >
              <Highlighted text={item.locationPath} spans={item.marks?.locationPath} />
            </AppText>
          )}
        </Inline>
      )}
      {item.lentTo ? (
        <AppText
          variant="smallStrong"
          tone="warning"
          numberOfLines={linesFor(1, item.marks?.lentTo)}
        >
          {lendingCopy.lentTo} <Highlighted text={item.lentTo} spans={item.marks?.lentTo} />
        </AppText>
      ) : null}
      {item.marks && <HiddenMatches matches={item.marks.others} />}
    </>
  );
  const value = item.valueMinor !== null && (
    <AppText variant="control">{money.format(item.valueMinor)}</AppText>
  );
  const pieces = item.quantity > 1 && (
    <AppText variant="small" tone="muted">
      {itemCopy.list.pieces(item.quantity)}
    </AppText>
  );
  return (
    <Tappable
      label={null}
      testID="item-card"
      role={picking ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      style={[
        useCardStyle(),
        styles.card,
        grid ? styles.tile : [layout.inline, styles.row],
        selected && { borderColor: colors.accent },
      ]}
    >
      <Thumbnail item={item} size={grid ? undefined : 56} />
      {grid ? (
        <Column gap="xs" style={styles.tileWords}>
          {name}
          {about}
          <View style={styles.tileValue}>
            {value}
            {pieces}
          </View>
        </Column>
      ) : (
        <Column gap="xs" grow>
          {/* The value shares only the name's line, so that a long place still fits beneath. */}
          <Inline wrap style={styles.headline}>
            <View style={styles.name}>{name}</View>
            <Inline gap="xs" style={styles.value}>
              {value}
              {pieces}
            </Inline>
          </Inline>
          {about}
        </Column>
      )}
      {picking && (
        <View style={styles.mark}>
          <CheckMark checked={selected} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  row: { paddingVertical: space.sm, paddingLeft: space.sm },
  tile: { flexGrow: 1, gap: space.sm },
  places: { rowGap: 2 },
  tileWords: { flexGrow: 1 },
  headline: { alignItems: 'flex-start', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  value: { marginLeft: 'auto' },
  tileValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    marginTop: 'auto',
  },
  mark: { position: 'absolute', top: space.sm, left: space.sm },
});
