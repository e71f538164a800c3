import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { Inline, layout } from './layout';
import { Overlay } from './Overlay';
import { Rising } from './Rising';
import { Footer } from './Screen';
import { space, useTheme } from './theme';
import { ToastFloor } from './ToastFloor';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Asks `confirmLoss` before it closes, since that would lose what was typed or begun. */
  unsaved?: boolean;
  confirmLoss?: () => Promise<boolean>;
  /** Asks before a notification or a link closes it, where that would stop a job. */
  confirmInterrupt?: () => Promise<boolean>;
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
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A toast goes above a sheet that leaves this much room, and so covers none of it. */
const ROOM_FOR_TOAST = 160;

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  unsaved,
  confirmLoss = confirmDiscard,
  confirmInterrupt,
  start,
  actions,
  header,
  footer,
  tall,
  page,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const { colors, radius } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [{ y, height }, setFrame] = useState({ y: 0, height: 0 });
  const panel = {
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingBottom: bottom,
  };

  async function close(ask = unsaved ? confirmLoss : undefined): Promise<boolean> {
    if (ask && !(await ask())) return false;
    onClose();
    return true;
  }
  const askToClose = (): void => void close();

  return (
    <Overlay
      label={title}
      unsaved={unsaved}
      onClose={askToClose}
      onInterrupt={() => close(confirmInterrupt)}
      style={[styles.bottom, { paddingTop: top + space.xxl }]}
    >
      <Rising
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={[layout.page, styles.panel, tall && layout.grow, panel]}
      >
        <Inline gap="none" style={[styles.title, !start && styles.titleAlone]}>
          {start}
          <AppText variant="heading" role="heading" style={layout.grow}>
            {title}
          </AppText>
          {actions}
          <IconButton icon={X} tone="muted" label={commonCopy.close} onPress={askToClose} />
        </Inline>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          key={page}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
      </Rising>
      {y - top >= ROOM_FOR_TOAST && <ToastFloor height={height - bottom} />}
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
