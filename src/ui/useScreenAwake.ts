import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** For the time of a long job, which a phone would suspend soon after its screen goes off. */
export function useScreenAwake(isNeeded = true): void {
  const tag = useId();
  useEffect(() => {
    if (!isNeeded) return undefined;
    // A hidden tab or a phone that saves power refuses, and the job goes on without.
    const granted = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isNeeded, tag]);
}
