import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ROUND, space, useTheme } from './theme';
import { inkOn } from './theme/color';

/** A small label on a solid colour, or on the quiet fill without one. */
export function Pill({
  color,
  children,
}: {
  color?: string | null;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: color ?? colors.quiet }]}>
      <AppText variant="pill" color={color ? inkOn(color) : colors.text} numberOfLines={1}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: ROUND,
  },
});
