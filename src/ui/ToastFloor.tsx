import { useIsFocused } from 'expo-router';
import { use, useLayoutEffect } from 'react';

import { CoveredContext } from './layers/stack';
import { observable } from './observable';

const floors = observable<{ height: number }[]>([]);

/** While its screen or layer is in front, toasts keep this far above the safe area's lower edge. */
export function ToastFloor({ height }: { height: number }): null {
  const inFront = useIsFocused() && !use(CoveredContext);
  useLayoutEffect(() => {
    if (!inFront) return undefined;
    const floor = { height };
    floors.set([...floors.get(), floor]);
    return () => floors.set(floors.get().filter((other) => other !== floor));
  }, [height, inFront]);
  return null;
}

export function useToastFloor(): number {
  return Math.max(0, ...floors.useValue().map(({ height }) => height));
}
