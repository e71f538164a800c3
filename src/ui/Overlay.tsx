import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { layerStack } from './layers';
import { layout } from './layout';
import { useTheme } from './theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const useIsCovered = layerStack();

/** A dimmed layer over the app. Back, Escape and a tap outside all close it. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  // Phones hide a covered layer from screen readers by themselves.
  const covered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[layout.grow, styles.passThrough]}>
        <View onAccessibilityEscape={onClose} style={[layout.grow, styles.passThrough, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
