import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ItemSummary } from '@/core/model';
import { Emoji } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme';

import { FilePicture } from './FilePicture';

interface ThumbnailProps extends Pick<ItemSummary, 'thumbPath' | 'categoryIcon'> {
  /** Without one it fills the width, for a grid. */
  size?: number;
}

export const Thumbnail = memo(function Thumbnail({
  thumbPath,
  categoryIcon,
  size,
}: ThumbnailProps): ReactElement {
  const { colors, radius } = useTheme();
  const frame = size ? { width: size, height: size } : { aspectRatio: 4 / 3 };
  const glyphSize = size ? size * 0.45 : 40;
  return (
    <View
      style={[
        layout.centered,
        thumbPath !== null && layout.clipped,
        frame,
        { backgroundColor: colors.quiet, borderRadius: radius.control },
      ]}
    >
      {thumbPath ? (
        <FilePicture path={thumbPath} label={null} />
      ) : categoryIcon ? (
        <Emoji symbol={categoryIcon} size={glyphSize} />
      ) : (
        <Package size={glyphSize} strokeWidth={1.5} color={colors.muted} />
      )}
    </View>
  );
});
