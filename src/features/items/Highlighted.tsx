import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Span } from '@/core/search/results';
import { useTheme } from '@/ui/theme';
import { inkOn } from '@/ui/theme/color';

interface HighlightedProps {
  text: string;
  spans?: readonly Span[];
}

/** Text with its matches marked as by a highlighter, which shows on any ground. To go inside an `AppText`. */
export function Highlighted({ text, spans }: HighlightedProps): ReactNode {
  const { colors } = useTheme();
  if (!spans?.length) return text;
  const style = { backgroundColor: colors.match, color: inkOn(colors.match) };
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
