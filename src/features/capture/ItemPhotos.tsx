import { useState, type ReactElement } from 'react';

import type { Item } from '@/core/model';
import { captureCopy } from '@/i18n/capture';
import { Column, layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { useTheme } from '@/ui/theme';

import { PhotoStrip, PhotoViewer } from './PhotoGallery';
import { FilePicture } from '../items/FilePicture';

export function ItemPhotos({ item: { photos } }: { item: Item }): ReactElement | null {
  const { colors, radius } = useTheme();
  const [shown, setShown] = useState<number | null>(null);
  const [cover] = photos;
  if (!cover) return null;
  const frame = { aspectRatio: 4 / 3, backgroundColor: colors.quiet, borderRadius: radius.card };
  return (
    <Column gap="sm">
      <Tappable
        label={captureCopy.photos.viewCover}
        onPress={() => setShown(0)}
        style={[layout.clipped, frame]}
      >
        <FilePicture path={cover.filePath} label={null} fit="contain" />
      </Tappable>
      {photos.length > 1 && <PhotoStrip photos={photos} onShow={setShown} />}
      {shown !== null && <PhotoViewer photos={photos} index={shown} onShow={setShown} />}
    </Column>
  );
}
