import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme, type Signal } from './theme';

export type Icon = LucideIcon;

interface ButtonProps {
  label: string;
  /** For a screen reader, where the label alone would not say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  /** One `primary` to a screen. `danger` is outlined, so that it is never the loudest. */
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: Icon;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon: Glyph,
  disabled,
  busy,
  grow,
}: ButtonProps): ReactElement {
  const { colors, radius } = useTheme();
  const { fill, edge, ink } = {
    primary: { fill: colors.accent, edge: colors.accent, ink: colors.onAccent },
    secondary: { fill: colors.card, edge: colors.border, ink: colors.accent },
    plain: { fill: 'transparent', edge: 'transparent', ink: colors.accent },
    danger: { fill: colors.card, edge: colors.border, ink: colors.danger },
  }[variant];
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge, borderRadius: radius.control },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Glyph && <Glyph size={20} color={ink} style={styles.glyph} />
      )}
      <AppText variant="control" color={ink} centered style={layout.shrink}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Icon;
  tone?: Signal | 'muted';
  color?: string;
  repeats?: boolean;
}

export function IconButton({
  icon: Glyph,
  tone = 'accent',
  color,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable {...props} style={layout.centered}>
      <Glyph size={22} color={color ?? colors[tone]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  glyph: { flexShrink: 0 },
  plain: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
