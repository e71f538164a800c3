import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { addItem } from '@/actions/items';
import { parseBarcode } from '@/core/barcode';
import { BLANK_ITEM } from '@/core/item';
import { useApp } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { showToast } from '@/ui/toast';

import { ProductBanner } from '../capture/ProductBanner';
import { useHandedPhotos } from '../capture/useHandedPhotos';
import { Editor } from './Editor';
import { useEntry } from '../entry/useEntry';

export function AddItemScreen(): ReactElement {
  const app = useApp();
  const { name = '', barcode = '' } = useLocalSearchParams<{ name?: string; barcode?: string }>();
  const parsed = parseBarcode(String(barcode));
  const [code, setCode] = useState(parsed.ok ? parsed.code : null);
  const form = useEntry({ ...BLANK_ITEM, name: String(name), barcode: code });
  useHandedPhotos(form);
  return (
    <Editor
      title={itemCopy.editor.newTitle}
      form={form}
      banner={code && <ProductBanner code={code} {...form} />}
      startExpanded={code !== null}
      save={(item) => addItem(app, item)}
      onSaved={(id) => router.replace({ pathname: '/item/[id]', params: { id } })}
      onAnother={({ name: savedName, categoryId, locationId }) => {
        showToast(itemCopy.editor.saved(savedName));
        setCode(null);
        form.restart({ ...BLANK_ITEM, categoryId, locationId });
      }}
    />
  );
}
