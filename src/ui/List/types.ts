import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ListHandle {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

/** A virtualized list. Its rows are reused for other entries, so they must keep no state. */
export interface ListProps<Entry> {
  data: readonly Entry[];
  renderItem: (row: { item: Entry }) => ReactElement | null;
  keyExtractor: (entry: Entry) => string;
  numColumns?: number;
  onEndReached?: () => void;
  contentContainerStyle?: StyleProp<ViewStyle>;
  ListHeaderComponent?: ReactElement | null;
  ListHeaderComponentStyle?: StyleProp<ViewStyle>;
  ListFooterComponent?: ReactElement | null;
  ListFooterComponentStyle?: StyleProp<ViewStyle>;
  ListEmptyComponent?: ReactElement | null;
  ref?: Ref<ListHandle>;
}
