import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { Item } from '@/core/model';
import { useLiveRead } from '@/hooks/useLiveRead';
import { itemCopy } from '@/i18n/items';
import { readItem } from '@/repositories/items';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';

/** Draws a screen for the item that the route's `id` names, or says that it is gone. */
export function WithItem({
  title,
  children,
}: {
  title: string;
  children: (item: Item) => ReactNode;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useLiveRead(readItem, [id]);
  if (read.data) return <>{children(read.data)}</>;
  return (
    <Screen title={title}>
      <Loaded read={read}>
        {() => (
          <Placeholder emoji="🫥" title={itemCopy.gone.title} body={itemCopy.gone.body}>
            <Button label={itemCopy.gone.action} onPress={() => router.dismissTo('/')} />
          </Placeholder>
        )}
      </Loaded>
    </Screen>
  );
}
