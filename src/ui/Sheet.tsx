import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Inline, layout } from './layout';
import { Overlay } from './Overlay';
import { Rising } from './Rising';
import { Footer } from './Screen';
import { space, useTheme } from './theme';
import { ToastHost } from './toast';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons before the title and before Close. */
  start?: ReactNode;
  actions?: ReactNode;
  /** Pinned under the title. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height, for content that grows and shrinks. */
  tall?: boolean;
  /** Scrolls back to the top when this changes. */
  page?: string;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  start,
  actions,
  header,
  footer,
  tall,
  page,
  children,
}: SheetProps): ReactElement {
  const { colors, radius } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const panel = {
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingBottom: bottom,
  };

  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.bottom, { paddingTop: top + space.xxl }]}
    >
      <Rising style={[layout.page, styles.panel, tall && layout.grow, panel]}>
        <Inline gap="none" style={[styles.title, !start && styles.titleAlone]}>
          {start}
          <AppText variant="heading" role="heading" style={layout.grow}>
            {title}
          </AppText>
          {actions}
          <IconButton icon={X} tone="muted" label={commonCopy.close} onPress={onClose} />
        </Inline>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          key={page}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
      </Rising>
      <ToastHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopWidth: 1 },
  title: { padding: space.xs, paddingTop: space.sm },
  titleAlone: { paddingLeft: space.lg },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
