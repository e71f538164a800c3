import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Layer } from './layers/Layer';
import type { LayerProps } from './layers/stack';
import { layout } from './layout';
import { TapArea } from './Tappable';
import { useTheme } from './theme';

interface OverlayProps extends LayerProps {
  style: StyleProp<ViewStyle>;
}

/** A dimmed layer over the app. Back, Escape and a tap outside all close it. */
export function Overlay({ style, children, ...layer }: OverlayProps): ReactElement {
  return (
    <Layer {...layer}>
      <TapArea
        style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
        onPress={layer.onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[layout.grow, layout.passThrough]}>
        <View style={[layout.grow, layout.passThrough, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Layer>
  );
}
