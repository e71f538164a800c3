import { startTransition, useEffect, useState } from 'react';

/** Runs a job once the next frame is painted. Returns the way to call that off. */
export function afterPaint(job: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(job)));
  return () => cancelAnimationFrame(frame);
}

/**
 * Follows a value once the frame that first shows it is painted. `useDeferredValue` would start on
 * its work before that frame, and hold it up.
 */
export function useAfterPaint<T extends object>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return undefined;
    return afterPaint(() => startTransition(() => setPainted(value)));
  }, [painted, value]);
  return painted;
}
