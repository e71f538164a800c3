import { useCallback, type ReactElement, type Ref } from 'react';
import { FlatList, InteractionManager, Platform, View } from 'react-native';

import { useAfterPaint } from '../useAfterPaint';
import type { ListProps } from './types';

// Without a deadline, further rows wait for an idle callback, which a browser may withhold for good.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

const SCROLLING = Platform.select({
  // react-native-web takes any scroll for a drag, also the one to the top at each typed key.
  web: { windowSize: 3 },
  // A finger flings further than a wheel.
  default: { windowSize: 7, keyboardDismissMode: 'on-drag' as const },
});

const placeOf = (_: unknown, index: number): string => String(index);

export function List<Entry>({
  ref,
  renderItem,
  keyExtractor,
  numColumns = 1,
  ...props
}: ListProps<Entry>): ReactElement {
  const renderCell = useCallback(
    (row: { item: Entry }) =>
      numColumns === 1 ? (
        renderItem(row)
      ) : (
        <View style={{ width: `${100 / numColumns}%` }}>{renderItem(row)}</View>
      ),
    [numColumns, renderItem],
  );
  return (
    <FlatList
      key={numColumns}
      {...props}
      ref={ref as Ref<FlatList<Entry>>}
      numColumns={numColumns}
      keyExtractor={keyExtractor ?? placeOf}
      renderItem={renderCell}
      initialNumToRender={7}
      {...SCROLLING}
      removeClippedSubviews={false}
      updateCellsBatchingPeriod={10}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}

interface TopFirstListProps<Entry> extends Omit<ListProps<Entry>, 'keyExtractor'> {
  /** The most entries that the screen can show at once. */
  screenful: number;
}

/** For entries that change at each typed key: the first screenful is painted before the rest. */
export function TopFirstList<Entry>({
  data,
  screenful,
  ...props
}: TopFirstListProps<Entry>): ReactElement {
  const earlier = useAfterPaint(data);
  const shown = data.map((entry, place) => (place < screenful ? entry : (earlier[place] ?? entry)));
  return <List {...props} data={shown} />;
}
