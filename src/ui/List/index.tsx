import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import type { ListProps } from './types';

// Otherwise a row added at the top would arrive out of sight.
const FREE_SCROLLING = { disabled: true };

export function List<Entry>({ ref, ...props }: ListProps<Entry>): ReactElement {
  return (
    <FlashList
      key={props.numColumns}
      {...props}
      ref={ref as Ref<FlashListRef<Entry>>}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FREE_SCROLLING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
