import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Span } from '@/core/search/results';
import { useTheme } from '@/ui/theme';

interface HighlightedProps {
  text: string;
  spans?: readonly Span[];
  /** On a solid colour, where a tint would clash. */
  onFill?: boolean;
}

/** Text with its matches marked, to go inside an `AppText`. */
export function Highlighted({ text, spans, onFill }: HighlightedProps): ReactNode {
  const { colors } = useTheme();
  if (!spans?.length) return text;
  const tint = {
    backgroundColor: colors.accentSoft,
    color: colors.text,
    textDecorationColor: colors.accent,
  };
  const style = [styles.underlined, !onFill && tint];
  return [
    ...spans.flatMap(([start, end], index) => [
      text.slice(spans[index - 1]?.[1] ?? 0, start),
      <Text key={index} testID="match" style={style}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(spans.at(-1)?.[1]),
  ];
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
