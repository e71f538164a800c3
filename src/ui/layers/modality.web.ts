import { useLayoutEffect, useRef, type RefObject } from 'react';

import type { LevelState } from './stack';

type Frame = RefObject<HTMLElement | null>;

const CONTROLS = 'a, button, input, textarea, [tabindex]';

function tabStops(within: HTMLElement | null): HTMLElement[] {
  return [...(within?.querySelectorAll<HTMLElement>(CONTROLS) ?? [])].filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled, [inert] *'),
  );
}

export function modalityProps({ covered, isLayer }: LevelState): object {
  return { inert: covered, 'aria-modal': isLayer || undefined };
}

/** Moves the focus into a new layer, and back to where it was once that has closed. */
export function useLevelFocus(frame: Frame, { covered, isLayer }: LevelState): void {
  const lastFocused = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const level = frame.current;
    if (covered || !level) return undefined;
    function remember(): void {
      lastFocused.current = document.activeElement as HTMLElement;
    }
    level.addEventListener('focusin', remember);
    if (level.contains(document.activeElement)) remember();
    else if (lastFocused.current?.isConnected) lastFocused.current.focus({ preventScroll: true });
    else if (isLayer) tabStops(level)[0]?.focus({ preventScroll: true });
    return () => level.removeEventListener('focusin', remember);
  }, [covered, frame, isLayer]);
}

/** Escape closes the top layer, and Tab goes round inside it. */
export function useLayerKeys(layers: Frame, closeTop?: () => void): void {
  useLayoutEffect(() => {
    if (!closeTop) return undefined;
    function wrapTab(event: KeyboardEvent): void {
      if (event.key !== 'Tab') return;
      const stops = tabStops(layers.current);
      if (event.shiftKey) stops.reverse();
      if (document.activeElement !== stops.at(-1)) return;
      event.preventDefault();
      stops[0]?.focus();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', wrapTab, options);
    document.addEventListener('keyup', ({ key }) => key === 'Escape' && closeTop(), options);
    return () => listening.abort();
  }, [closeTop, layers]);
}
