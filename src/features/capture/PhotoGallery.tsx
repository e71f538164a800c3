import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { PhotoFile } from '@/core/model';
import { captureCopy } from '@/i18n/capture';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { ImageViewer } from './ImageViewer';
import { FilePicture } from '../items/FilePicture';

const copy = captureCopy.photos;

interface GalleryProps {
  photos: readonly PhotoFile[];
  /** Null closes the viewer. */
  onShow: (index: number | null) => void;
}

export function PhotoStrip({
  photos,
  onShow,
  markCover,
}: GalleryProps & { markCover?: boolean }): ReactElement {
  const { colors, radius } = useTheme();
  const tile = { backgroundColor: colors.quiet, borderRadius: radius.control };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {photos.map(({ thumbPath }, index) => (
        <Tappable
          key={thumbPath}
          label={copy.position(index, photos.length)}
          onPress={() => onShow(index)}
          style={[layout.clipped, styles.tile, tile]}
        >
          <FilePicture path={thumbPath} label={null} />
          {markCover && index === 0 && (
            <AppText
              variant="pill"
              centered
              color={colors.onAccent}
              style={{ backgroundColor: colors.accent }}
            >
              {copy.cover}
            </AppText>
          )}
        </Tappable>
      ))}
    </ScrollView>
  );
}

export function PhotoViewer({
  photos,
  index,
  onShow,
  children,
}: GalleryProps & { index: number; children?: ReactNode }): ReactElement | null {
  const photo = photos[index];
  if (!photo) return null;
  const step = (by: number): void => onShow((index + by + photos.length) % photos.length);
  const several = photos.length > 1;
  const footer = (several || children) && (
    <Inline gap="xs">
      {several && (
        <IconButton repeats icon={ChevronLeft} label={copy.previous} onPress={() => step(-1)} />
      )}
      <Inline grow wrap>
        {children}
      </Inline>
      {several && (
        <IconButton repeats icon={ChevronRight} label={copy.next} onPress={() => step(1)} />
      )}
    </Inline>
  );
  return (
    <ImageViewer
      title={copy.position(index, photos.length)}
      path={photo.filePath}
      footer={footer}
      onSwipe={several ? step : undefined}
      onClose={() => onShow(null)}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tiles: { gap: space.sm },
  tile: { width: 80, height: 80, justifyContent: 'flex-end' },
});
