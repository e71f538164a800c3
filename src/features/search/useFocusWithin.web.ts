import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { FocusWithin } from './useFocusWithin';

/**
 * A browser moves the focus when a press begins. It counts as lost only when the press ends, since
 * whatever then shifts on the page would slip from under the pointer.
 */
export function useFocusWithin(frame: RefObject<View | null>): FocusWithin {
  const [hasFocus, setHasFocus] = useState(false);
  useEffect(() => {
    if (!hasFocus) return undefined;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const follow = (holder: EventTarget | null): void =>
      setHasFocus((frame.current as Node | null)?.contains(holder as Node | null) ?? false);
    let isPressing = false;
    document.addEventListener('mousedown', () => (isPressing = true), options);
    document.addEventListener('mouseup', () => (isPressing = false), options);
    document.addEventListener('click', () => follow(document.activeElement), options);
    document.addEventListener(
      'focusout',
      (event) => isPressing || follow(event.relatedTarget),
      options,
    );
    return () => listening.abort();
  }, [frame, hasFocus]);
  return { hasFocus, handlers: { onFocus: () => setHasFocus(true) } };
}
