import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from './useApp';
import { useOnForeground } from './useOnForeground';

const MINUTE_MS = 60_000;

/**
 * What `derive` makes of the time, checked on each minute and on return to the foreground. It must
 * give a primitive: the component draws again only when that changes.
 */
export function useClock<T extends string | number | boolean>(derive: (now: number) => T): T {
  const { clock } = useApp();
  const value = derive(clock.now());
  const [, redraw] = useState(0);
  function check(): void {
    if (derive(clock.now()) !== value) redraw((count) => count + 1);
  }
  const onMinute = useEffectEvent(check);
  useOnForeground(check);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function wait(): void {
      timer = setTimeout(
        () => {
          onMinute();
          wait();
        },
        MINUTE_MS - (clock.now() % MINUTE_MS),
      );
    }
    wait();
    return () => clearTimeout(timer);
  }, [clock]);
  return value;
}
