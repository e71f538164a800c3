import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonCopy } from '@/i18n/common';
import { settingsCopy } from '@/i18n/settings';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Inline, layout } from './layout';
import { space, TAB_BAR_HEIGHT, useTheme } from './theme';
import { ToastFloor } from './ToastFloor';

/** Also works on a screen that was opened by a link, with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** Without one there is no header. */
  title?: string;
  /** A tab has the gear where other screens have Back. */
  tab?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. It then gets no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const Header = memo(function Header({
  title,
  tab,
  actions,
}: Pick<ScreenProps, 'title' | 'tab' | 'actions'>): ReactElement {
  return (
    <Inline gap="none" style={[layout.page, styles.header, tab && styles.tabHeader]}>
      {!tab && <IconButton icon={ArrowLeft} label={commonCopy.back} onPress={goBack} />}
      <AppText
        variant={tab ? 'title' : 'heading'}
        role="heading"
        numberOfLines={1}
        style={layout.grow}
      >
        {title}
      </AppText>
      {actions}
      {tab && (
        <IconButton
          icon={Settings}
          label={settingsCopy.title}
          onPress={() => router.push('/settings')}
        />
      )}
    </Inline>
  );
});

export function Screen({
  title,
  tab,
  actions,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const tabBar = tab ? TAB_BAR_HEIGHT : 0;
  const clearance = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: tab ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.grow, { backgroundColor: colors.page }]}
    >
      <View style={[layout.grow, clearance]}>
        {title !== undefined && <Header title={title} tab={tab} actions={actions} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.page, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layout.grow, layout.page]}>{children}</View>
        )}
        {footer ? <Footer raisedBy={tabBar}>{footer}</Footer> : <ToastFloor height={tabBar} />}
      </View>
    </KeyboardAvoidingView>
  );
}

interface FooterProps {
  /** The height of what lies beneath it, such as the tab bar. */
  raisedBy?: number;
  children: ReactNode;
}

export const Footer = memo(function Footer({ raisedBy = 0, children }: FooterProps): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.rule, { borderColor: useTheme().colors.border }]}
    >
      <Column gap="xs" style={[layout.page, styles.footer]}>
        {children}
      </Column>
      <ToastFloor height={raisedBy + height} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: space.xs },
  tabHeader: { paddingLeft: space.lg },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  rule: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
