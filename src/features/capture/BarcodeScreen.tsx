import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { OwnedItems, type Scan } from './OwnedItems';
import { Scanner } from './Scanner';

const copy = captureCopy.barcode;

const addWith = (barcode: string): void =>
  router.replace({ pathname: '/item/new', params: { barcode } });

export function BarcodeScreen(): ReactElement {
  const [scan, setScan] = useState<Scan | null>(null);
  return (
    <Screen title={copy.screenTitle}>
      <Scanner onScan={(next) => (next.items.length > 0 ? setScan(next) : addWith(next.code))}>
        {scan && (
          <OwnedItems
            scan={scan}
            actions={[{ label: copy.addAnyway, onPress: () => addWith(scan.code) }]}
            onOpen={(id) => router.replace({ pathname: '/item/[id]', params: { id } })}
          />
        )}
      </Scanner>
      <Button
        variant="plain"
        label={captureCopy.camera.manual}
        onPress={() => router.replace('/item/new')}
      />
    </Screen>
  );
}
