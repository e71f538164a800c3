import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RISE } from './theme/metrics';

/** Slides up into place when it appears. Under reduced motion, `withTiming` jumps there. */
export function Rising({ style, ...props }: ViewProps): ReactElement {
  const drop = useSharedValue(RISE.distance);
  useEffect(
    () => drop.set(withTiming(0, { duration: RISE.ms, easing: Easing.out(Easing.cubic) })),
    [drop],
  );
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return <Animated.View {...props} style={[style, rising]} />;
}
