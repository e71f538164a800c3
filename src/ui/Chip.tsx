import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import type { Icon } from './Button';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { ROUND, space, useTheme } from './theme';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  icon?: Icon;
  /** A count, set apart so that it is not read as the end of the name. */
  detail?: string;
  selected?: boolean;
  warning?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onRemove?: () => void;
  removeLabel?: string;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  icon: Glyph,
  detail,
  selected,
  warning,
  role = 'button',
  onRemove,
  removeLabel = commonCopy.remove(label),
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const signal = warning ? 'warning' : selected ? 'accent' : null;
  const ink = colors[signal ?? 'text'];
  const shape = {
    backgroundColor: colors[signal ? (`${signal}Soft` as const) : 'card'],
    borderColor: colors[signal ?? 'border'],
  };
  return (
    <View style={styles.chip}>
      {/* Drawn apart from the targets, so that it can be slimmer than they are. */}
      <View style={[styles.shape, shape]} />
      <Tappable
        label={spokenLabel ?? null}
        role={role}
        aria-checked={role === 'button' ? undefined : Boolean(selected)}
        accessibilityState={role === 'button' ? { selected } : undefined}
        onPress={onPress}
        repeats={selected !== undefined}
        style={[styles.body, onRemove && styles.beforeRemove]}
      >
        {Glyph && <Glyph size={16} color={colors[signal ?? 'accent']} />}
        <AppText variant="smallStrong" color={ink} numberOfLines={4} style={layout.shrink}>
          {label}
        </AppText>
        {detail !== undefined && (
          <View style={[styles.detail, { backgroundColor: colors[signal ? 'card' : 'quiet'] }]}>
            <AppText variant="pill" tone={signal ?? 'muted'}>
              {detail}
            </AppText>
          </View>
        )}
      </Tappable>
      {onRemove && (
        <Tappable label={removeLabel} onPress={onRemove} style={layout.centered}>
          <X size={16} color={ink} />
        </Tappable>
      )}
    </View>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipScroller({
  page,
  children,
}: {
  /** Scrolls back to the start when this changes. */
  page?: string;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ x: 0, animated: false });
  }, [page]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

export function ChipCloud({
  children,
  label,
}: {
  children: ReactNode;
  label?: string;
}): ReactElement {
  return (
    <View style={styles.cloud} role={label ? 'radiogroup' : undefined} aria-label={label}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: '100%', flexShrink: 0 },
  shape: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: 19,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  detail: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: ROUND },
  beforeRemove: { paddingRight: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
