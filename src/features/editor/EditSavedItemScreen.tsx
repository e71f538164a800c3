import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { editItem } from '@/actions/items';
import type { Item } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';

import { WithItem } from '../items/WithItem';
import { announcingMovedReminders } from '../reminders/announce';
import { Editor } from './Editor';
import { useEntry } from '../entry/useEntry';

function LoadedEditor({ item }: { item: Item }): ReactElement {
  const app = useApp();
  return (
    <Editor
      title={itemCopy.editor.editTitle}
      form={useEntry(item)}
      save={(input) =>
        announcingMovedReminders(app, item.id, () => editItem(app, item.id, input)).then(
          () => item.id,
        )
      }
      onSaved={(id) => router.dismissTo({ pathname: '/item/[id]', params: { id } })}
    />
  );
}

export function EditSavedItemScreen(): ReactElement {
  return (
    <WithItem title={itemCopy.editor.editTitle}>{(item) => <LoadedEditor item={item} />}</WithItem>
  );
}
