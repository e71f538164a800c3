import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { UsableCode } from '@/core/scanning';
import { captureCopy } from '@/i18n/capture';
import { labelCopy } from '@/i18n/places';
import { IconButton } from '@/ui/Button';
import { Column, Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { showFailure } from '@/ui/toast';

import { CodeCamera } from './CodeCamera';

const { scan } = captureCopy.barcode;

/** A scan here only fills the field. Nothing is looked up. */
export function BarcodeField(field: TextFieldProps): ReactElement {
  const [scanning, setScanning] = useState(false);

  function onCode({ kind, text }: UsableCode): void {
    if (kind === 'place') return showFailure(labelCopy.notAnItemCode);
    field.onChangeText(text);
    setScanning(false);
  }

  return (
    <Inline gap="xs" style={styles.row}>
      <Column grow>
        <TextField {...field} autoCorrect={false} autoCapitalize="characters" />
      </Column>
      <IconButton icon={ScanBarcode} label={scan} onPress={() => setScanning(true)} />
      {scanning && (
        <Sheet title={scan} onClose={() => setScanning(false)}>
          <CodeCamera onCode={onCode} />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
