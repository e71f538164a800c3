import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';

import { itemCopy } from '@/i18n/items';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

export const WAYS_TO_ADD = [
  { href: '/capture/photo', icon: Camera, ...itemCopy.chooser.photo },
  { href: '/capture/barcode', icon: ScanBarcode, ...itemCopy.chooser.barcode },
  { href: '/item/new', icon: Keyboard, ...itemCopy.chooser.manual },
] as const;

interface AddChooserProps {
  /** Where the new item will be. */
  placeId?: string;
  onClose: () => void;
}

export function AddChooser({ placeId, onClose }: AddChooserProps): ReactElement {
  return (
    <Sheet title={itemCopy.chooser.title} onClose={onClose}>
      <Card flush>
        {WAYS_TO_ADD.map(({ href, icon, title, hint }) => (
          <ListRow
            key={href}
            icon={icon}
            title={title}
            subtitle={hint}
            onPress={() => {
              onClose();
              router.push({ pathname: href, params: placeId ? { place: placeId } : {} });
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
