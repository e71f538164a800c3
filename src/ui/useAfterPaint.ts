import { startTransition, useEffect, useState } from 'react';

/**
 * Follows a value once the frame that first shows it is painted. `useDeferredValue` would start on
 * its work before that frame, and hold it up.
 */
export function useAfterPaint<T extends object>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return undefined;
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    });
    return () => cancelAnimationFrame(frame);
  }, [painted, value]);
  return painted;
}
