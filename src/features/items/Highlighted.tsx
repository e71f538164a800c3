import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Span } from '@/core/search/results';
import { inkOn } from '@/ui/theme/color';
import { themedStyles } from '@/ui/theme/themedStyles';

interface HighlightedProps {
  text: string;
  spans?: readonly Span[];
}

/** Text with its matches marked as by a highlighter, which shows on any ground. To go inside an `AppText`. */
export function Highlighted({ text, spans }: HighlightedProps): ReactNode {
  const { match } = useStyles();
  if (!spans?.length) return text;
  return [
    ...spans.flatMap(([start, end], index) => [
      text.slice(spans[index - 1]?.[1] ?? 0, start),
      <Text key={index} testID="match" style={match}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(spans.at(-1)?.[1]),
  ];
}

const useStyles = themedStyles(({ colors }) => ({
  match: { backgroundColor: colors.match, color: inkOn(colors.match) },
}));
