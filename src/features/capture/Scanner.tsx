import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { identifyCode, type UsableCode } from '@/core/scanning';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { itemsWithBarcode } from '@/repositories/barcodes';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';
import { showError } from '@/ui/toast';

import { CodeCamera } from './CodeCamera';
import type { Scan } from './OwnedItems';

const copy = captureCopy.barcode;

interface ScannerProps {
  onScan: (scan: Scan) => void;
  /** A place's label was read. */
  onPlace: (id: string) => void;
  /** What the last code led to. */
  children: ReactNode;
}

/** Gives a code and its items, once for each time that it is seen or typed. */
export function Scanner({ onScan, onPlace, children }: ScannerProps): ReactElement {
  const { db } = useApp();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  // A mutation reports only its latest call, and nothing once the screen has closed.
  const { mutate: findItems } = useMutation({
    mutationFn: (text: string) => db.read((sql) => itemsWithBarcode(sql, text)),
    networkMode: 'always',
    onError: (failure) => showError(failure),
  });

  function onCode(code: UsableCode): void {
    if (code.kind === 'place') return onPlace(code.placeId);
    findItems(code.text, {
      onSuccess(items) {
        // Digits that no item has are more likely a mistyped barcode than a serial number.
        if (code.doubt && items.length === 0) return setError(copy.problems[code.doubt]);
        setError(null);
        Keyboard.dismiss();
        onScan({ code, items });
      },
    });
  }

  function submit(): void {
    const code = identifyCode(typed);
    if (code.kind === 'unusable') setError(copy.problems[code.problem]);
    else onCode(code);
  }

  return (
    <>
      <CodeCamera onCode={onCode} />
      {children}
      <TextField
        label={copy.typed}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCorrect={false}
        autoCapitalize="characters"
        returnKeyType="search"
      />
      <Button variant="secondary" label={copy.submit} onPress={submit} />
    </>
  );
}
