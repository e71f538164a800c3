import type { ReactElement } from 'react';

import type { ItemSummary } from '@/core/model';
import type { ScannedCode } from '@/core/scanning';
import { captureCopy } from '@/i18n/capture';
import { Banner, type LabelledAction } from '@/ui/Banner';
import { Column } from '@/ui/layout';

import { ItemCard } from '../items/ItemCard';

export interface Scan {
  code: ScannedCode;
  items: ItemSummary[];
}

interface OwnedItemsProps {
  scan: Scan;
  actions: readonly LabelledAction[];
  onOpen: (id: string) => void;
}

/** What the inventory has under a barcode. */
export function OwnedItems({
  scan: { code, items },
  actions,
  onOpen,
}: OwnedItemsProps): ReactElement {
  const { owned, notOwned } = captureCopy.barcode;
  return (
    <Column gap="sm">
      <Banner actions={actions}>{items.length > 0 ? owned(code.text) : notOwned(code.text)}</Banner>
      {items.map((item) => (
        <ItemCard key={item.id} item={item} onPress={onOpen} />
      ))}
    </Column>
  );
}
