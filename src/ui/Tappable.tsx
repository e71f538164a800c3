import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TAP_SIZE } from './theme';
import { useSingleTap } from './useSingleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null where the text inside says it all. */
  label: string | null;
  onPress: () => void;
  /** Takes both taps of a double tap, as a stepper should. Whatever toggles does by default. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped is one of these, so each has a role, a name and a thumb's size. */
export function Tappable({
  label,
  role = 'button',
  style,
  onPress,
  repeats,
  ...props
}: TappableProps): ReactElement {
  const toggles = (props['aria-checked'] ?? props['aria-expanded']) !== undefined;
  const onTap = useSingleTap(() => onPress(), repeats ?? toggles);
  // react-native-web presses on Space for buttons only, but people expect it of checkboxes too.
  const keys = Platform.OS === 'web' &&
    role !== 'button' &&
    !props.disabled && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      aria-label={label ?? undefined}
      onPress={onTap}
      // Without this, VoiceOver would send a touch that looks like any other.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

/** A shortcut for a finger, where keyboards and screen readers have a control of their own. */
export function TapArea({
  onPress,
  style,
}: Pick<TappableProps, 'onPress' | 'style'>): ReactElement {
  const onTap = useSingleTap(() => onPress());
  return <Pressable aria-hidden accessible={false} tabIndex={-1} style={style} onPress={onTap} />;
}

const styles = StyleSheet.create({
  // In a browser, a second click that selected the label would not count as a press.
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
