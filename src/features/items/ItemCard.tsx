import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';

import type { FoundItem, Span } from '@/core/search/results';
import { useOwnerSetup } from '@/hooks/useApp';
import { DEADLINE_COPY } from '@/i18n/deadlines';
import { lendingCopy } from '@/i18n/lending';
import { ownershipCopy } from '@/i18n/ownership';
import { AppText } from '@/ui/AppText';
import { layout, useCardStyle } from '@/ui/layout';
import { CheckMark } from '@/ui/ListRow';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { Filing, linesFor, Worth } from './cardParts';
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
  style?: ViewStyle;
}

const ifAny = (spans?: readonly Span[]): readonly Span[] | undefined =>
  spans?.length ? spans : undefined;

export const ItemCard = memo(function ItemCard({
  item,
  onPress,
  onLongPress,
  grid,
  selected,
  style,
}: ItemCardProps): ReactElement {
  const { scope } = useOwnerSetup();
  const { colors } = useTheme();
  const hasExpired = item.expiryDate !== null && item.expiryDate < scope.today;
  const status = item.goneReason
    ? ownershipCopy.reasons[item.goneReason]
    : hasExpired && DEADLINE_COPY.expiry.ended;
  const picking = selected !== undefined;
  const name = (
    <AppText
      variant="strong"
      numberOfLines={linesFor(2, item.marks?.name)}
      style={!grid && styles.name}
    >
      <Highlighted text={item.name} spans={item.marks?.name} />
    </AppText>
  );
  const about = (
    <>
      <Filing
        status={status}
        categoryName={item.categoryName}
        categoryColor={item.categoryColor}
        categorySpans={ifAny(item.marks?.categoryName)}
        locationPath={item.locationPath}
        locationSpans={ifAny(item.marks?.locationPath)}
      />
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
  const worth = (
    <Worth
      valueMinor={item.valueMinor}
      quantity={item.quantity}
      style={grid ? styles.tileValue : styles.value}
    />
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
        style,
      ]}
    >
      <Thumbnail
        thumbPath={item.thumbPath}
        categoryIcon={item.categoryIcon}
        size={grid ? undefined : 56}
      />
      {grid ? (
        <View style={styles.tileWords}>
          {name}
          {about}
          {worth}
        </View>
      ) : (
        <View style={styles.words}>
          {/* The value shares only the name's line, so that a long place still fits beneath. */}
          <View style={styles.headline}>
            {name}
            {worth}
          </View>
          {about}
        </View>
      )}
      {picking && (
        <View style={styles.mark}>
          <CheckMark checked={selected} />
        </View>
      )}
    </Tappable>
  );
});

/** A value that would leave the name less of its line goes beneath it. */
const NAME_PERCENT = 50 * PixelRatio.getFontScale();

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  row: { paddingVertical: space.sm, paddingLeft: space.sm },
  tile: { flexGrow: 1, gap: space.sm },
  words: { flex: 1, gap: space.xs },
  tileWords: { flexGrow: 1, gap: space.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: `${NAME_PERCENT}%`, minWidth: 0 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
  tileValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    marginTop: 'auto',
  },
  mark: { position: 'absolute', top: space.sm, left: space.sm },
});
