import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Span } from '@/core/search/results';
import { useTheme } from '@/ui/theme';

/** Text with its matches marked, to go inside an `AppText`. */
export function Highlighted({ text, spans }: { text: string; spans?: readonly Span[] }): ReactNode {
  const { colors } = useTheme();
  if (!spans?.length) return text;
  // The underline is for those who cannot tell the tint from the card.
  const style = {
    backgroundColor: colors.accentSoft,
    color: colors.text,
    textDecorationLine: 'underline',
    textDecorationColor: colors.accent,
  } as const;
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
