import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ListHandle {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

export interface ListProps<Entry> {
  data: readonly Entry[];
  renderItem: (row: { item: Entry }) => ReactElement | null;
  /**
   * Keeps a row, with its state and focus, with its entry. Without it rows go by their place and
   * are reused for other entries, which is quicker where each typed key brings new ones.
   */
  keyExtractor?: (entry: Entry) => string;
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
