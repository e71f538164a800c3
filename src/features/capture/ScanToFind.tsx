import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';

import type { ScannedCode } from '@/core/scanning';
import { captureCopy } from '@/i18n/capture';
import { IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { openItem, openPlace } from '../items/links';
import { useItemAllowance } from '../premium/useItemAllowance';
import { newItemWith } from './codeLinks';
import { OwnedItems, type Scan } from './OwnedItems';
import { Scanner } from './Scanner';

const copy = captureCopy.barcode;

/** What becomes of the item or place that a code names. */
export interface ScanTargets {
  onItem: (id: string) => void;
  onPlace: (id: string) => void;
}

const OPENING: ScanTargets = { onItem: openItem, onPlace: openPlace };

interface ScanToFindProps {
  onScanned: (searchText: string) => void;
  targets?: ScanTargets;
}

function ScanSheet({
  onScanned,
  targets = OPENING,
  onClose,
}: ScanToFindProps & { onClose: () => void }): ReactElement {
  const [scan, setScan] = useState<Scan | null>(null);
  const { isFull } = useItemAllowance();

  function open(id: string): void {
    onClose();
    targets.onItem(id);
  }

  function visit(placeId: string): void {
    onClose();
    targets.onPlace(placeId);
  }

  function add(code: ScannedCode): void {
    onClose();
    router.push(isFull ? '/premium' : newItemWith(code));
  }

  function search(code: string): void {
    onClose();
    onScanned(code);
  }

  function onScan(next: Scan): void {
    const [only, second] = next.items;
    if (only && !second) open(only.id);
    else setScan(next);
  }

  return (
    <Sheet title={copy.findTitle} onClose={onClose}>
      <Scanner onScan={onScan} onPlace={visit}>
        {scan && (
          <OwnedItems
            scan={scan}
            onOpen={open}
            actions={[
              { label: copy.add, onPress: () => add(scan.code) },
              { label: copy.searchText, onPress: () => search(scan.code.text) },
            ]}
          />
        )}
      </Scanner>
    </Sheet>
  );
}

export function ScanToFind(props: ScanToFindProps): ReactElement {
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <IconButton icon={ScanBarcode} label={copy.findTitle} onPress={() => setScanning(true)} />
      {scanning && <ScanSheet {...props} onClose={() => setScanning(false)} />}
    </>
  );
}
