import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOnForeground } from '@/hooks/useOnForeground';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { openCameraSettings } from '@/services/camera';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Placeholder } from '@/ui/Placeholder';
import { useTheme } from '@/ui/theme';
import { showError } from '@/ui/toast';

const copy = captureCopy.camera;
const SHARE_OF_HEIGHT = { photo: 0.45, barcode: 0.3 };

export interface CameraPictureProps extends CameraViewProps {
  purpose: 'photo' | 'barcode';
  ref?: Ref<CameraView>;
  /** Shown under the picture, and only with it. */
  children: ReactNode;
}

/** The camera's picture, or in its place the reason for asking, or what to do after a refusal. */
export function CameraPicture({
  purpose,
  children,
  ...camera
}: CameraPictureProps): ReactElement | null {
  const { colors, radius } = useTheme();
  const minHeight = useWindowDimensions().height * SHARE_OF_HEIGHT[purpose];
  const focused = useIsFocused();
  const [permission, ask, recheck] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  useOnForeground(() => void recheck());

  if (!permission) return null;
  const allow = (): void => void ask().catch(showError);
  if (permission.status === 'undetermined') {
    return (
      <Placeholder emoji="📷" title={copy.whyTitle} body={copy.why[purpose]}>
        <Button label={copy.allow} onPress={allow} />
      </Placeholder>
    );
  }
  if (!permission.granted) {
    return (
      <Placeholder emoji="🔒" title={copy.deniedTitle} body={copy.denied}>
        <Button
          label={copy.openSettings}
          onPress={() => void openCameraSettings().catch(showError)}
        />
        {permission.canAskAgain && <Button variant="plain" label={copy.askAgain} onPress={allow} />}
      </Placeholder>
    );
  }
  if (failed) {
    return (
      <Placeholder emoji="⚠️" title={copy.failedTitle} body={copy.failed}>
        <Button label={commonCopy.retry} onPress={() => setFailed(false)} />
      </Placeholder>
    );
  }
  const frame = {
    minHeight,
    flexGrow: purpose === 'photo' ? 1 : 0,
    backgroundColor: colors.quiet,
    borderRadius: radius.card,
  };
  return (
    <>
      <View style={[layout.clipped, frame]}>
        {focused && (
          <CameraView
            {...camera}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </>
  );
}
