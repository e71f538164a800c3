import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { queryOf } from '@/core/query/query';
import { useBasics } from '@/hooks/useApp';
import { useLivePages } from '@/hooks/useLivePages';
import { itemCopy } from '@/i18n/items';
import { findPage } from '@/repositories/query/finding';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { AddChooser } from '../items/AddChooser';
import { ItemCard } from '../items/ItemCard';
import { openItem } from '../items/links';
import { GuessNotice } from '../search/GuessNotice';
import { SearchField } from '../search/SearchField';

export function ItemListScreen(): ReactElement {
  const { scope } = useBasics();
  const [text, setText] = useState('');
  const [choosing, setChoosing] = useState(false);
  const { data, loadMore } = useLivePages(['items', text], (sql, offset) =>
    findPage(sql, queryOf({ text }), scope, offset),
  );
  const guess = data?.pages[0]?.guess;
  return (
    <Screen
      tab
      scroll={false}
      title={itemCopy.list.title}
      footer={<Button icon={Plus} label={itemCopy.list.add} onPress={() => setChoosing(true)} />}
    >
      <SearchField text={text} onChange={setText} />
      {guess && <GuessNotice guess={guess} typed={text} onAccept={setText} />}
      <FlashList
        data={data?.pages.flatMap(({ rows }) => rows)}
        renderItem={({ item }) => <ItemCard item={item} onPress={openItem} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          data && (
            <Notice emoji="📦" title={itemCopy.list.emptyTitle} body={itemCopy.list.emptyBody} />
          )
        }
      />
      {choosing && <AddChooser onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
