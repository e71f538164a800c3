import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { describeError } from '@/i18n/problems';

import { AppText } from './AppText';
import type { LabelledAction } from './Banner';
import { Inline, layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme } from './theme';
import { inkOn } from './theme/color';

interface ToastContent {
  message: string;
  failed?: boolean;
  action?: LabelledAction;
}

// A toast that a closing sheet takes with it sooner than this is shown again beneath.
const TIME_TO_NOTICE_MS = 1500;
let latest: { params: ToastShowParams; at: number } | null = null;

function show(content: ToastContent): void {
  const params = {
    type: 'app',
    props: content,
    visibilityTime: content.failed || content.action ? 7000 : 3000,
  };
  latest = { params, at: Date.now() };
  Toast.show(params);
  AccessibilityInfo.announceForAccessibility(content.message);
}

export const showToast = (message: string, action?: LabelledAction): void =>
  show({ message, action });
export const showFailure = (message: string): void => show({ message, failed: true });
export const showError = (error: unknown): void => showFailure(describeError(error));

function ToastBody({ message, failed, action }: ToastContent): ReactElement {
  const { colors, radius } = useTheme();
  const fill = failed ? colors.danger : colors.text;
  function act(): void {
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
      if (latest && Date.now() - latest.at < TIME_TO_NOTICE_MS) Toast.show(latest.params);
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
