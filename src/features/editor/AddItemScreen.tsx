import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { addItem } from '@/actions/items';
import { BLANK_ITEM } from '@/core/item';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { showToast } from '@/ui/toast';

import { codeInLink, type CodeParams } from '../capture/codeLinks';
import { ProductBanner } from '../capture/ProductBanner';
import { useHandedPhotos } from '../capture/useHandedPhotos';
import { useProductLookup } from '../capture/useProductLookup';
import { usePlaceParams } from '../items/links';
import { Editor } from './Editor';
import { useEntry } from '../entry/useEntry';
import { oneAtATime, PhotoQueue } from './PhotoQueue';

export function AddItemScreen(): ReactElement {
  const app = useApp();
  const { name = '', ...params } = useLocalSearchParams<{ name?: string } & CodeParams>();
  const scanned = codeInLink(params);
  const [code, setCode] = useState(scanned?.kind === 'product' ? scanned.text : null);
  const { place } = usePlaceParams();
  const { catalog } = useOwnerSetup().scope;
  const form = useEntry({
    ...BLANK_ITEM,
    name: String(name),
    barcode: scanned?.text ?? null,
    locationId: catalog.location.find(({ id }) => id === place)?.id ?? null,
  });
  const lookup = useProductLookup(code, form);
  useHandedPhotos(form);

  const { waitingPhotos = [] } = form.entry;
  function startOnNextPhoto(): void {
    form.restart({ ...BLANK_ITEM, locationId: form.entry.locationId });
    form.onChange(oneAtATime(waitingPhotos));
  }

  return (
    <Editor
      title={itemCopy.editor.newTitle}
      form={form}
      banner={
        code ? (
          <ProductBanner code={code} {...lookup} />
        ) : (
          <PhotoQueue {...form} onSkip={startOnNextPhoto} />
        )
      }
      startExpanded={scanned !== null}
      save={(item) => lookup.followSave(addItem(app, item))}
      onSaved={(id) => router.replace({ pathname: '/item/[id]', params: { id } })}
      onAnother={({ name: savedName, categoryId, locationId }) => {
        showToast(itemCopy.editor.saved(savedName));
        setCode(null);
        if (waitingPhotos.length > 0) startOnNextPhoto();
        else form.restart({ ...BLANK_ITEM, categoryId, locationId });
      }}
    />
  );
}
