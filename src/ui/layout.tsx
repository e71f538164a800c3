import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { CONTENT_WIDTH, space } from './theme';
import { themedStyles } from './theme/themedStyles';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: FlowProps): ReactElement {
  return (
    <View {...props} style={[gap !== 'none' && { gap: space[gap] }, grow && layout.grow, style]} />
  );
}

export function Inline({
  gap = 'sm',
  wrap,
  style,
  ...props
}: FlowProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[layout.inline, wrap && layout.wrap, style]} />;
}

const useCardStyles = themedStyles(({ colors, radius }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
}));

export const useCardStyle = (): ViewStyle => useCardStyles().card;

/** `flush` is for rows, which bring their own padding. */
export function Card({ flush, style, ...props }: FlowProps & { flush?: boolean }): ReactElement {
  return (
    <Column
      gap={flush ? 'none' : 'md'}
      {...props}
      style={[useCardStyle(), flush ? layout.clipped : layout.padded, style]}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label" tone="muted" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  /** The figure goes beneath the words where the two would squeeze each other. */
  wordsAndFigure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
  padded: { padding: space.lg },
  gutters: { paddingHorizontal: space.lg },
  passThrough: { pointerEvents: 'box-none' },
  clipped: { overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  page: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
});
