import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { placePage, usePlaceParams } from '../items/links';
import { newItemWith } from './codeLinks';
import { OwnedItems, type Scan } from './OwnedItems';
import { Scanner } from './Scanner';

const copy = captureCopy.barcode;

export function BarcodeScreen(): ReactElement {
  const [scan, setScan] = useState<Scan | null>(null);
  const params = usePlaceParams();
  const addWith = ({ code }: Scan): void => router.replace(newItemWith(code, params));

  function onScan(next: Scan): void {
    // A link on a package is mostly an advertisement that the camera met on its way to the barcode.
    if (next.items.length > 0 || next.code.text.includes('://')) setScan(next);
    else addWith(next);
  }

  return (
    <Screen title={copy.screenTitle}>
      <Scanner onScan={onScan} onPlace={(id) => router.replace(placePage(id))}>
        {scan && (
          <OwnedItems
            scan={scan}
            actions={[
              {
                label: scan.items.length > 0 ? copy.addAnyway : copy.add,
                onPress: () => addWith(scan),
              },
            ]}
            onOpen={(id) => router.replace({ pathname: '/item/[id]', params: { id } })}
          />
        )}
      </Scanner>
      <Button
        variant="plain"
        label={captureCopy.camera.manual}
        onPress={() => router.replace({ pathname: '/item/new', params })}
      />
    </Screen>
  );
}
