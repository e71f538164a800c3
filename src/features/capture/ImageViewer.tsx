import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

const copy = captureCopy.photos;
const ZOOM = 3;

interface ImageViewerProps {
  title: string;
  path: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function ImageViewer({ title, path, footer, onClose }: ImageViewerProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [zoomedPath, setZoomedPath] = useState<string | null>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState({ width: 1, height: 1 });
  const zoomed = zoomedPath === path;
  // Never narrower than the frame, so that a till roll can be read.
  const fit = Math.min(frame.width / shape.width, frame.height / shape.height);
  const scale = Math.max(fit * ZOOM, frame.width / shape.width);
  const page = {
    backgroundColor: colors.page,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <Overlay label={title} onClose={onClose} style={null}>
      <View style={[layout.grow, page]}>
        <Inline gap="none" style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={1} style={layout.grow}>
            {title}
          </AppText>
          <IconButton
            repeats
            icon={zoomed ? ZoomOut : ZoomIn}
            label={zoomed ? copy.zoomOut : copy.zoomIn}
            onPress={() => setZoomedPath(zoomed ? null : path)}
          />
          <IconButton icon={X} tone="muted" label={commonCopy.close} onPress={onClose} />
        </Inline>
        <View style={layout.grow} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {zoomed ? (
            <ScrollView tabIndex={0} contentContainerStyle={styles.zoomed}>
              <ScrollView horizontal tabIndex={0} style={styles.across}>
                <View style={{ width: shape.width * scale, height: shape.height * scale }}>
                  <FilePicture path={path} label={title} fit="contain" />
                </View>
              </ScrollView>
            </ScrollView>
          ) : (
            <FilePicture path={path} label={title} fit="contain" onSize={setShape} />
          )}
        </View>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs, paddingLeft: space.lg },
  zoomed: { flexGrow: 1, justifyContent: 'center' },
  across: { flexGrow: 0 },
});
