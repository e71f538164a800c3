import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { takeInPhotos, type Source } from '@/actions/capture/intake';
import { LIMITS } from '@/core/limits';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { PhotoTaker } from './PhotoTaker';
import { useDraftFiles } from '../entry/useDraftFiles';
import { usePlaceParams } from '../items/links';
import { handToEditor } from './useHandedPhotos';

export function PhotoScreen(): ReactElement {
  const app = useApp();
  const draft = useDraftFiles();
  const params = usePlaceParams();
  const openEditor = (): void => router.replace({ pathname: '/item/new', params });

  async function start(source: Source): Promise<void> {
    const photos = await draft.takeIn((hold) =>
      takeInPhotos(app, hold, source, LIMITS.photosPerItem),
    );
    if (photos.length === 0) return;
    handToEditor(photos, app.files.hold());
    openEditor();
  }

  return (
    <Screen title={captureCopy.photos.screenTitle}>
      <PhotoTaker onSource={start} />
      <Button
        variant="plain"
        label={captureCopy.camera.manual}
        disabled={draft.busy}
        onPress={openEditor}
      />
    </Screen>
  );
}
