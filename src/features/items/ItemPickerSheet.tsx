import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { EVER_OWNED } from '@/core/ownership';
import { queryOf } from '@/core/query/query';
import type { FoundItem } from '@/core/search/results';
import { useLivePages } from '@/hooks/useLivePages';
import { itemCopy } from '@/i18n/items';
import { findPage } from '@/repositories/query/finding';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { SearchBox } from '@/ui/SearchBox';
import { Sheet } from '@/ui/Sheet';

import { ItemCard } from './ItemCard';
import { RelatedHeading } from './RelatedHeading';

interface ItemPickerSheetProps {
  title: string;
  searchLabel: string;
  /** Set where several can be picked. */
  pickedIds?: readonly string[];
  /** Also offers what is no longer owned, as a claim needs. */
  withGone?: boolean;
  footer?: ReactNode;
  onPick: (id: string) => void;
  onClose: () => void;
}

const copy = itemCopy.picker;

export function ItemPickerSheet({
  searchLabel,
  pickedIds,
  withGone,
  onPick,
  ...sheet
}: ItemPickerSheetProps): ReactElement {
  const [text, setText] = useState('');
  const found = useLivePages(findPage, queryOf({ text, conditions: withGone ? [EVER_OWNED] : [] }));
  const picked = useMemo(() => pickedIds && new Set(pickedIds), [pickedIds]);
  const cardOf = (item: FoundItem): ReactElement => (
    <ItemCard key={item.id} item={item} selected={picked?.has(item.id)} onPress={onPick} />
  );
  return (
    <Sheet
      tall
      page={text}
      header={<SearchBox label={searchLabel} value={text} onChangeText={setText} />}
      {...sheet}
    >
      <Loaded read={found}>
        {({ pages }) => (
          <Column gap="sm">
            {pages[0]?.guess && <AppText tone="muted">{copy.guessed}</AppText>}
            {pages.flatMap(({ rows }) => rows).map(cardOf)}
            {pages[0]?.rows.length === 0 && <AppText tone="muted">{copy.noItems}</AppText>}
            {pages.some(({ related }) => related.length > 0) && <RelatedHeading columns={1} />}
            {pages.flatMap(({ related }) => related).map(cardOf)}
            {pages.at(-1)?.hasMore && (
              <Button variant="plain" label={copy.showMore} onPress={found.loadMore} />
            )}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}
