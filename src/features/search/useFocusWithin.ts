import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

export interface FocusWithin {
  hasFocus: boolean;
  /** For the text field inside the frame. */
  handlers: { onFocus: () => void; onBlur?: () => void };
}

/** On a phone, a tap on something else in the frame leaves the focus with the field. */
export function useFocusWithin(_frame: RefObject<View | null>): FocusWithin {
  const [hasFocus, setHasFocus] = useState(false);
  return {
    hasFocus,
    handlers: { onFocus: () => setHasFocus(true), onBlur: () => setHasFocus(false) },
  };
}
