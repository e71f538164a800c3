import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { addItem } from '@/actions/items';
import { BLANK_ITEM } from '@/core/item';
import { useApp } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { showToast } from '@/ui/toast';

import { useCapturedEntry } from '../../capture/useCapturedEntry';
import { Editor } from './Editor';
import { useEntry } from './useEntry';

export function AddItemScreen(): ReactElement {
  const app = useApp();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const form = useEntry({ ...BLANK_ITEM, name: String(name) });
  const notice = useCapturedEntry(form);
  return (
    <Editor
      title={itemCopy.editor.newTitle}
      form={form}
      notice={notice}
      save={(item) => addItem(app, item)}
      onSaved={(id) => router.replace({ pathname: '/item/[id]', params: { id } })}
      onAnother={({ name: savedName, categoryId, locationId }) => {
        showToast(itemCopy.editor.saved(savedName));
        form.restart({ ...BLANK_ITEM, categoryId, locationId });
      }}
    />
  );
}
