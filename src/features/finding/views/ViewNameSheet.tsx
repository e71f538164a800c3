import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { commonCopy } from '@/i18n/common';
import { viewCopy } from '@/i18n/views';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface ViewNameSheetProps {
  title: string;
  initialName?: string;
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function ViewNameSheet({
  title,
  initialName = '',
  save,
  onClose,
}: ViewNameSheetProps): ReactElement {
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
        label={viewCopy.name}
        value={name}
        error={errors.name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
