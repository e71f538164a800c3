import { memo, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '@/i18n/problems';

import { AppText } from './AppText';
import type { LabelledAction } from './Banner';
import { Inline, layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme } from './theme';
import { inkOn } from './theme/color';
import { useToastFloor } from './ToastFloor';

interface ToastAction extends LabelledAction {
  /** Called once if the toast goes without a press: timed out, swiped away or replaced. */
  onLapse?: () => void;
}

export interface ToastContent {
  message: string;
  failed?: boolean;
  action?: ToastAction;
}

let showing: ToastContent | null = null;

function lapse(): void {
  const ended = showing;
  showing = null;
  ended?.action?.onLapse?.();
}

function draw(content: ToastContent): void {
  Toast.show({
    props: content,
    visibilityTime: content.failed || content.action ? 7000 : 3000,
    onHide: () => showing === content && lapse(),
  });
}

function show(content: ToastContent): void {
  lapse();
  showing = content;
  draw(content);
  AccessibilityInfo.announceForAccessibility(content.message);
}

export const showToast = (message: string, action?: ToastAction): void => show({ message, action });
export const showFailure = (message: string): void => show({ message, failed: true });
export const showError = (error: unknown): void => showFailure(describeError(error));

export const shownFailure = (): ToastContent | null => (showing?.failed ? showing : null);

/** Hides a toast, unless another has taken its place. */
export function withdrawToast(toast: ToastContent | null): void {
  if (toast && toast === showing) Toast.hide();
}

function ToastBody({ message, failed, action }: ToastContent): ReactElement {
  const { colors, radius } = useTheme();
  const fill = failed ? colors.danger : colors.text;
  function act(): void {
    if (showing?.action !== action) return;
    showing = null;
    Toast.hide();
    action?.onPress();
  }
  return (
    <Inline
      role="alert"
      style={[styles.toast, { backgroundColor: fill, borderRadius: radius.control }]}
    >
      <AppText variant="smallStrong" color={inkOn(fill)} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable label={action.label} onPress={act} style={layout.centered}>
          <AppText variant="strong" color={inkOn(fill)} style={styles.action}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Inline>
  );
}

const CONFIG: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <ToastBody {...(props as ToastContent)} />,
};

export const ToastHost = memo(function ToastHost(): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + useToastFloor();
  // A toast outlives its host when the app takes the recovery screen's place.
  useEffect(() => {
    if (showing) draw(showing);
  }, []);
  // The library's own offset is fixed once a toast shows, and avoids only an iPhone's keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, layout.passThrough]}>
      <View style={[layout.grow, layout.passThrough, layout.clipped, { marginBottom }]}>
        <Toast
          type="app"
          config={CONFIG}
          position="bottom"
          bottomOffset={space.sm}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  toast: { maxWidth: '92%', paddingHorizontal: space.lg },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { textDecorationLine: 'underline' },
});
