import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { queryOf } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { reminderFormCopy as copy } from '@/i18n/reminders';
import { findPage } from '@/repositories/query/finding';
import { AppText } from '@/ui/AppText';
import { FieldButton } from '@/ui/FieldButton';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { SearchBox } from '@/ui/SearchBox';
import { Sheet } from '@/ui/Sheet';

import { ItemCard } from '../../items/ItemCard';

function ItemSheet({
  onPick,
  onClose,
}: {
  onPick: (id: string) => void;
  onClose: () => void;
}): ReactElement {
  const { scope } = useOwnerSetup();
  const [text, setText] = useState('');
  const read = useLiveRead(
    ['reminderItems', text, scope],
    (sql) => findPage(sql, queryOf({ text }), scope),
    { keepPrevious: true },
  );
  return (
    <Sheet
      tall
      title={copy.item}
      page={text}
      onClose={onClose}
      header={<SearchBox label={copy.findItem} value={text} onChangeText={setText} />}
    >
      <Loaded read={read}>
        {({ rows, guess, hasMore }) => (
          <Column gap="sm">
            {guess && <AppText tone="muted">{copy.guessed}</AppText>}
            {rows.map((item) => (
              <ItemCard key={item.id} item={item} onPress={onPick} />
            ))}
            {rows.length === 0 && <AppText tone="muted">{copy.noItems}</AppText>}
            {hasMore && <AppText tone="muted">{copy.moreItems}</AppText>}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}

interface ItemFieldProps {
  name: string | undefined;
  error: string | undefined;
  onChange: (itemId: string | null) => void;
}

export function ItemField({ name, error, onChange }: ItemFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  function pick(id: string): void {
    setOpen(false);
    onChange(id);
  }
  return (
    <>
      <FieldButton
        label={copy.item}
        icon={Search}
        text={name}
        error={error}
        placeholder={commonCopy.none}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && <ItemSheet onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
