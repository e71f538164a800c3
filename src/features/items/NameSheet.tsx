import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { commonCopy } from '@/i18n/common';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface NameSheetProps {
  title: string;
  label: string;
  initialName?: string;
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({
  title,
  label,
  initialName = '',
  save,
  onClose,
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const { run, errors } = useAction(['name']);
  const submit = (): void => void run(() => save(name).then(onClose));
  return (
    <Sheet
      title={title}
      unsaved={name !== initialName}
      onClose={onClose}
      footer={<Button label={commonCopy.save} onPress={submit} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={name}
        error={errors.name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
