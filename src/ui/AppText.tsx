import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Signal } from './theme';
import { FONTS } from './theme/fonts';
import { themedStyles } from './theme/themedStyles';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: 'text' | 'muted' | Signal;
  /** For text on a solid fill; see `inkOn`. */
  color?: string;
  centered?: boolean;
}

// Text that is large already would break inside a word or an amount.
const LARGEST_SCALE: Partial<Record<keyof typeof variants, number>> = { figure: 1.2, title: 1.4 };

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      {...props}
      style={[
        variants[variant],
        color ? { color } : tones[tone],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** Decoration, which screen readers skip. */
export function Emoji({ symbol, size }: { symbol: string; size: number }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {symbol}
    </Text>
  );
}

const variants = StyleSheet.create({
  figure: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  pill: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const useTones = themedStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
}));

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
