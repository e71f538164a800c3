import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { parseBarcode, watchSightings } from '@/core/barcode';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { itemsWithBarcode } from '@/repositories/barcodes';
import { prepareScanner } from '@/services/camera';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';
import { showError } from '@/ui/toast';

import type { Scan } from './OwnedItems';
import { Viewfinder } from './Viewfinder';

const copy = captureCopy.barcode;
const SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface ScannerProps {
  onScan: (scan: Scan) => void;
  /** What the last code led to. */
  children: ReactNode;
}

/** Gives a barcode and its items, once for each time that it is seen or typed. */
export function Scanner({ onScan, children }: ScannerProps): ReactElement {
  const { clock, db } = useApp();
  const { run } = useAction();
  const latest = useRef<typeof onScan | null>(null);
  const [isNewSighting] = useState(watchSightings);
  const [prepared, setPrepared] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  useEffect(() => void prepareScanner().then(() => setPrepared(true), showError), []);

  // A browser's camera keeps its first listener, and may report once more after the screen closed.
  useEffect(() => {
    latest.current = onScan;
    return () => {
      latest.current = null;
    };
  });

  function onCode(code: string): void {
    void run(async () => {
      const items = await db.read((sql) => itemsWithBarcode(sql, code));
      latest.current?.({ code, items });
    });
  }

  function onScanned({ data }: BarcodeScanningResult): void {
    const parsed = parseBarcode(data);
    if (parsed.ok && isNewSighting(parsed.code, clock.now())) onCode(parsed.code);
  }

  function submit(): void {
    const parsed = parseBarcode(typed);
    setError(parsed.ok ? null : copy.problems[parsed.problem]);
    if (!parsed.ok) return;
    Keyboard.dismiss();
    onCode(parsed.code);
  }

  return (
    <>
      <Viewfinder
        purpose="barcode"
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={prepared ? onScanned : undefined}
      >
        <AppText variant="small" tone="muted" centered>
          {copy.aim}
        </AppText>
      </Viewfinder>
      {children}
      <TextField
        label={copy.typed}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="numeric"
        returnKeyType="search"
      />
      <Button variant="secondary" label={copy.submit} onPress={submit} />
    </>
  );
}
