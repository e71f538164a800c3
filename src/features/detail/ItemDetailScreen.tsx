import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { deleteWithUndo } from '@/actions/deleting/deleteItems';
import { duplicateItem } from '@/actions/items';
import { GROUP_KINDS, type Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { deleteCopy } from '@/i18n/deleting';
import { itemCopy } from '@/i18n/items';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Chip, ChipCloud } from '@/ui/Chip';
import { confirmDelete } from '@/ui/confirm';
import { Column, Inline } from '@/ui/layout';
import { goBack, Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';

import { ItemAttachments } from '../capture/ItemAttachments';
import { ItemPhotos } from '../capture/ItemPhotos';
import { announceDeletion } from '../items/announceDeletion';
import { GROUP_GLYPHS } from '../organize/glyphs';
import { ItemReminders } from '../reminders/ItemReminders';
import { ItemOutputs } from '../reports/ItemOutputs';
import { openGroup } from '../items/links';
import { WithItem } from '../items/WithItem';
import { ItemFacts } from './ItemFacts';

const copy = itemCopy.detail;

function ItemDetail({ item }: { item: Item }): ReactElement {
  const app = useApp();
  const { catalog } = useOwnerSetup().scope;
  const { run } = useAction();
  const { id, name } = item;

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

  const edit = (): void => router.push({ pathname: '/item/[id]/edit', params: { id } });
  return (
    <Screen
      title={copy.title}
      footer={<Button icon={Pencil} label={commonCopy.edit} onPress={edit} />}
    >
      <ItemPhotos item={item} />
      <Column gap="xs">
        <AppText variant="title" role="heading" selectable>
          {name}
        </AppText>
        {item.brand && <AppText tone="muted">{item.brand}</AppText>}
        <ChipCloud>
          {GROUP_KINDS.map((kind) => {
            const group = catalog[kind].find((each) => each.id === item[`${kind}Id`]);
            return (
              group && (
                <Chip
                  key={kind}
                  icon={GROUP_GLYPHS[kind]}
                  label={group.path}
                  spokenLabel={copy.showAllIn(group.path)}
                  onPress={() => openGroup(kind, group.id)}
                />
              )
            );
          })}
        </ChipCloud>
      </Column>
      <ItemFacts item={item} />
      <ItemAttachments item={item} />
      <ItemReminders item={item} />
      <Column gap="sm">
        <ItemOutputs item={item} />
        <Inline wrap>
          <Button
            grow
            variant="secondary"
            icon={Copy}
            label={copy.duplicate}
            onPress={() => void run(duplicate)}
          />
          <Button
            grow
            variant="danger"
            icon={Trash}
            label={commonCopy.delete}
            onPress={() => void run(remove)}
          />
        </Inline>
      </Column>
    </Screen>
  );
}

export function ItemDetailScreen(): ReactElement {
  return <WithItem title={copy.title}>{(item) => <ItemDetail item={item} />}</WithItem>;
}
