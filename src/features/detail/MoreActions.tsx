import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { deleteWithUndo } from '@/actions/deleting/deleteItems';
import { duplicateItem } from '@/actions/items';
import type { Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { deleteCopy } from '@/i18n/deleting';
import { itemCopy } from '@/i18n/items';
import { lendingCopy } from '@/i18n/lending';
import { ownershipCopy } from '@/i18n/ownership';
import { reportCopy } from '@/i18n/reports';
import { shareCopy } from '@/i18n/share';
import { Button } from '@/ui/Button';
import { confirmDelete } from '@/ui/confirm';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { goBack } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/toast';

import { announceDeletion } from '../items/announceDeletion';
import { openExport } from '../items/openExport';
import { LendSheet } from '../lending/LendSheet';
import { GoneSheet } from './Ownership';

const copy = itemCopy.detail;

/** The button behind which an item's rarer actions wait. */
export function MoreActions({ item }: { item: Item }): ReactElement {
  const app = useApp();
  const { run } = useAction();
  const [sheet, setSheet] = useState<'menu' | 'lend' | 'gone' | null>(null);
  const close = (): void => setSheet(null);
  const { id, name } = item;

  const share = (): void => router.push({ pathname: '/item/[id]/share', params: { id } });

  async function duplicate(): Promise<void> {
    router.replace({ pathname: '/item/[id]', params: { id: await duplicateItem(app, id) } });
    showToast(copy.duplicated);
  }

  async function remove(): Promise<void> {
    if (!(await confirmDelete(copy.deleteTitle(name), deleteCopy.message(1)))) return;
    const deletion = await deleteWithUndo(app, [id]);
    goBack();
    announceDeletion(copy.deleted(name), deletion);
  }

  const closeAnd = (act: () => void | Promise<void>) => (): void => {
    close();
    void run(async () => act());
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={Ellipsis}
        label={copy.more}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={copy.more} onClose={close}>
          <Card flush>
            {!item.lentTo && !item.goneReason && (
              <ListRow icon={Handshake} title={lendingCopy.lend} onPress={() => setSheet('lend')} />
            )}
            <ListRow icon={Share2} title={shareCopy.title} onPress={closeAnd(share)} />
            <ListRow
              icon={FileText}
              title={reportCopy.exportItem}
              onPress={closeAnd(() => openExport([id]))}
            />
            <ListRow icon={Copy} title={copy.duplicate} onPress={closeAnd(duplicate)} />
            {!item.goneReason && (
              <ListRow
                icon={PackageMinus}
                title={ownershipCopy.title}
                onPress={() => setSheet('gone')}
              />
            )}
          </Card>
          <Button
            variant="danger"
            icon={Trash}
            label={commonCopy.delete}
            onPress={closeAnd(remove)}
          />
        </Sheet>
      )}
      {sheet === 'lend' && <LendSheet item={item} onClose={close} />}
      {sheet === 'gone' && <GoneSheet item={item} onClose={close} />}
    </>
  );
}
