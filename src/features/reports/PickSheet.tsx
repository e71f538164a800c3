import { useMemo, useState, type ReactElement } from 'react';

import { queryOf } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLivePages } from '@/hooks/useLivePages';
import { commonCopy } from '@/i18n/common';
import { reportCopy as copy } from '@/i18n/reports';
import { findPage } from '@/repositories/query/finding';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { SearchBox } from '@/ui/SearchBox';
import { Sheet } from '@/ui/Sheet';

import { ItemCard } from '../items/ItemCard';

interface PickSheetProps {
  ids: readonly string[];
  onChange: (ids: readonly string[]) => void;
  onClose: () => void;
}

export function PickSheet({ ids, onChange, onClose }: PickSheetProps): ReactElement {
  const { scope } = useOwnerSetup();
  const [text, setText] = useState('');
  const found = useLivePages(['pickable', text], (sql, offset) =>
    findPage(sql, queryOf({ text }), scope, offset),
  );
  const picked = useMemo(() => new Set(ids), [ids]);
  const toggle = (id: string): void =>
    onChange(picked.has(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  return (
    <Sheet
      tall
      title={copy.pick}
      page={text}
      onClose={onClose}
      header={<SearchBox label={copy.findItems} value={text} onChangeText={setText} />}
      footer={<Button label={copy.pickDone(ids.length)} onPress={onClose} />}
    >
      <Loaded read={found}>
        {({ pages }) => (
          <Column gap="sm">
            {pages
              .flatMap(({ rows }) => rows)
              .map((item) => (
                <ItemCard
                  key={item.id}
                  item={item}
                  selected={picked.has(item.id)}
                  onPress={toggle}
                />
              ))}
            {pages[0]?.rows.length === 0 && (
              <AppText tone="muted">{commonCopy.nothingFound}</AppText>
            )}
            {pages.at(-1)?.hasMore && (
              <Button variant="plain" label={copy.showMore} onPress={found.loadMore} />
            )}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}
