import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import type { Item } from '@/core/model';
import { reportCopy } from '@/i18n/reports';
import { shareCopy } from '@/i18n/share';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';

import { openExport } from '../items/openExport';

export function ItemOutputs({ item: { id } }: { item: Item }): ReactElement {
  return (
    <Inline wrap>
      <Button
        grow
        variant="secondary"
        icon={Share2}
        label={shareCopy.title}
        onPress={() => router.push({ pathname: '/item/[id]/share', params: { id } })}
      />
      <Button
        grow
        variant="secondary"
        icon={FileText}
        label={reportCopy.exportItem}
        onPress={() => openExport([id])}
      />
    </Inline>
  );
}
