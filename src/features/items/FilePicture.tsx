import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import type { Size } from '@/services/images/types';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme';

interface FilePictureProps {
  path: string;
  /** Null for decoration. */
  label: string | null;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel, where a phone would decode only as many as the view has. */
  zoomable?: boolean;
  onSize?: (size: Size) => void;
}

/** Fills its parent. */
export function FilePicture({
  path,
  label,
  fit = 'cover',
  zoomable = false,
  onSize,
}: FilePictureProps): ReactElement {
  const { files } = useApp();
  const { colors } = useTheme();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void files
      .uri(path)
      .catch(() => null)
      .then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [files, path]);

  // A recycled row must not show the photo of the item before.
  const uri = found?.path === path ? found.uri : undefined;
  if (uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={captureCopy.photos.missing}
        style={[StyleSheet.absoluteFill, layout.centered]}
      >
        <ImageOff size={28} strokeWidth={1.5} color={colors.muted} />
      </View>
    );
  }
  return (
    <Image
      source={uri}
      recyclingKey={path}
      accessible={label !== null}
      accessibilityLabel={label ?? ''}
      contentFit={fit}
      allowDownscaling={!zoomable}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      loading="eager"
      onLoad={({ source }) => onSize?.(source)}
      onError={() => setFound({ path, uri: null })}
      style={StyleSheet.absoluteFill}
    />
  );
}
