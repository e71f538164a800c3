import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '@/i18n/problems';

import { AppText } from './AppText';
import type { LabelledAction } from './Banner';
import { Inline, layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme } from './theme';
import { inkOn } from './theme/color';

interface ToastAction extends LabelledAction {
  /** Called once if the toast goes without a press: timed out, swiped away or replaced. */
  onLapse?: () => void;
}

interface ToastContent {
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
    type: 'app',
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

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(
    () => () => {
      if (showing) draw(showing);
    },
    [],
  );
  // Between Back and the header's last button, so that it covers nothing that is needed next.
  return <Toast config={CONFIG} topOffset={top + space.xs} />;
}

const styles = StyleSheet.create({
  toast: { maxWidth: '72%', paddingHorizontal: space.lg },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { textDecorationLine: 'underline' },
});
