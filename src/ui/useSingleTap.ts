import { useId } from 'react';

const DOUBLE_TAP = { ms: 500, distance: 24 };

export interface Tap {
  x: number;
  y: number;
  /** The event's own time, since a busy app may handle a tap long after it was made. */
  at: number;
}

/** A phone's touch, a browser's click, or a press by keyboard or screen reader. */
interface Press {
  nativeEvent: Partial<Record<'pageX' | 'pageY' | 'timestamp' | 'timeStamp' | 'detail', number>>;
}

function tapOf(press?: Press): Tap | null {
  const {
    pageX: x,
    pageY: y,
    timeStamp,
    timestamp: at = timeStamp,
    detail,
  } = press?.nativeEvent ?? {};
  // A browser reports other presses as clicks too, but with a click count of 0.
  return x === undefined || y === undefined || at === undefined || detail === 0
    ? null
    : { x, y, at };
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.at - first.at) <= DOUBLE_TAP.ms &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP.distance
  );
}

let last: { tap: Tap; takenBy: string | null } | null = null;

/**
 * Drops the second tap of a double tap, which would land on whatever the first made appear.
 * A control that `repeats` takes it, provided that it took the first one too.
 */
export function useSingleTap<Event extends Press>(
  onPress: (event: Event) => void,
  repeats = false,
): (event: Event) => void {
  const control = useId();
  return (event) => {
    if (takeTap(tapOf(event), control, repeats)) onPress(event);
  };
}

function takeTap(tap: Tap | null, control: string, repeats: boolean): boolean {
  if (!tap) return true;
  const taken = !last || !isDoubleTap(last.tap, tap) || (repeats && last.takenBy === control);
  last = { tap, takenBy: taken ? control : null };
  return taken;
}
