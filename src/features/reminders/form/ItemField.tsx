import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { commonCopy } from '@/i18n/common';
import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { FieldButton } from '@/ui/FieldButton';

import { ItemPickerSheet } from '../../items/ItemPickerSheet';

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
      {isOpen && (
        <ItemPickerSheet
          title={copy.item}
          searchLabel={copy.findItem}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
