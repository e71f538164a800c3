import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';

import { takeInPhotos, type Source } from '@/actions/capture/intake';
import { LIMITS } from '@/core/limits';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Inline } from '@/ui/layout';

import type { EntryFilesProps } from '../entry/types';
import { PhotoStrip, PhotoViewer } from './PhotoGallery';
import { CameraSheet } from './PhotoTaker';

const copy = captureCopy.photos;

export function PhotosField({ entry: { photos }, onChange, draft }: EntryFilesProps): ReactElement {
  const app = useApp();
  const [shown, setShown] = useState<number | null>(null);
  const [shooting, setShooting] = useState(false);
  const room = LIMITS.photosPerItem - photos.length;

  async function add(source: Source): Promise<boolean> {
    const added = await draft.takeIn((hold) => takeInPhotos(app, hold, source, room));
    // A product's picture may have arrived meanwhile. It gives way to the owner's photos.
    onChange((current) => ({ photos: [...current.photos, ...added].slice(-LIMITS.photosPerItem) }));
    return added.length > 0;
  }

  function remove(index: number): void {
    onChange({ photos: photos.filter((_, at) => at !== index) });
    setShown(null);
  }

  function makeCover(index: number): void {
    onChange({
      photos: [...photos.slice(index, index + 1), ...photos.filter((_, at) => at !== index)],
    });
    setShown(null);
  }

  return (
    <Field label={copy.title(photos.length, LIMITS.photosPerItem)}>
      <Column gap="sm">
        {photos.length > 0 && <PhotoStrip photos={photos} onShow={setShown} markCover />}
        {room > 0 && (
          <Inline wrap>
            <Button
              grow
              variant="secondary"
              icon={Camera}
              label={copy.camera}
              spokenLabel={copy.addFromCamera}
              disabled={draft.busy}
              onPress={() => setShooting(true)}
            />
            <Button
              grow
              variant="secondary"
              icon={Images}
              label={copy.gallery}
              spokenLabel={copy.addFromGallery}
              busy={draft.busy}
              onPress={() => void add({ from: 'gallery' })}
            />
          </Inline>
        )}
      </Column>
      {shooting && (
        <CameraSheet title={copy.screenTitle} add={add} onClose={() => setShooting(false)} />
      )}
      {shown !== null && (
        <PhotoViewer photos={photos} index={shown} onShow={setShown}>
          <Button grow variant="danger" label={copy.remove} onPress={() => remove(shown)} />
          {shown > 0 && (
            <Button
              grow
              variant="secondary"
              label={copy.makeCover}
              onPress={() => makeCover(shown)}
            />
          )}
        </PhotoViewer>
      )}
    </Field>
  );
}
