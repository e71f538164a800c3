import { useCallback, type ReactElement, type Ref } from 'react';
import { FlatList, InteractionManager, View } from 'react-native';

import type { ListProps } from './types';

// Without a deadline, further rows wait for an idle callback, which a browser may withhold for good.
InteractionManager.setDeadline(16);

// By place, so that new results update the rows on screen and do not replace them.
const placeOf = (_: unknown, index: number): string => String(index);

/** FlashList shuffles the page's elements, whose order keyboards and screen readers follow. */
export function List<Entry>({
  ref,
  renderItem,
  numColumns = 1,
  ...props
}: ListProps<Entry>): ReactElement {
  const renderCell = useCallback(
    (row: { item: Entry }) => (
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
      keyExtractor={placeOf}
      renderItem={renderCell}
      initialNumToRender={7}
      windowSize={3}
      updateCellsBatchingPeriod={10}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
