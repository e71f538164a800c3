import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { Overlay } from '@/ui/Overlay';
import { Footer } from '@/ui/Screen';
import { space, useTheme } from '@/ui/theme';

import { FilePicture } from '../items/FilePicture';
import { useZoom } from './useZoom';

const copy = captureCopy.photos;

interface ImageViewerProps {
  title: string;
  path: string;
  footer?: ReactNode;
  /** Set where there are pictures before and after this one. */
  onSwipe?: (step: 1 | -1) => void;
  onClose: () => void;
}

function ViewerPage({ title, path, footer, onSwipe, onClose }: ImageViewerProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { pose, toggle, onPictureSize, frameProps } = useZoom(path, onSwipe);
  const zoomed = pose.scale > 1;
  const transform = [{ translateX: pose.x }, { translateY: pose.y }, { scale: pose.scale }];
  const page = {
    backgroundColor: colors.page,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[layout.grow, page]}>
      <Inline gap="none" style={styles.header}>
        <AppText variant="heading" role="heading" numberOfLines={1} style={layout.grow}>
          {title}
        </AppText>
        <IconButton
          repeats
          icon={zoomed ? ZoomOut : ZoomIn}
          label={zoomed ? copy.zoomOut : copy.zoomIn}
          onPress={toggle}
        />
        <IconButton icon={X} tone="muted" label={commonCopy.close} onPress={onClose} />
      </Inline>
      <View {...frameProps} style={[layout.grow, layout.clipped, styles.frame]}>
        <View style={[styles.picture, { transform }]}>
          <FilePicture path={path} label={title} fit="contain" zoomable onSize={onPictureSize} />
        </View>
      </View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export function ImageViewer(props: ImageViewerProps): ReactElement {
  return (
    <Overlay label={props.title} onClose={props.onClose} style={null}>
      <ViewerPage {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs, paddingLeft: space.lg },
  // A browser would otherwise zoom the page, select or drag the image.
  frame: { touchAction: 'none', userSelect: 'none' },
  picture: { flex: 1, pointerEvents: 'none' },
});
