import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Layer } from './Layer';
import { layout } from './layout';
import { TapArea } from './Tappable';
import { useTheme } from './theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dimmed layer over the app. Back, Escape and a tap outside all close it. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  return (
    <Layer label={label} onClose={onClose}>
      <TapArea
        style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[layout.grow, styles.passThrough]}>
        <View onAccessibilityEscape={onClose} style={[layout.grow, styles.passThrough, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
