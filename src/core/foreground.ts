let inForeground = true;
const sleepers = new Set<() => void>();

/** Android fires no timer while the app is in the background, so no job may wait on one then. */
export const isInForeground = (): boolean => inForeground;

export function setInForeground(isIt: boolean): void {
  inForeground = isIt;
  if (!isIt) sleepers.forEach((wake) => wake());
}

/** Waits for the next turn of the timers, or until the app is left. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    function wake(): void {
      sleepers.delete(wake);
      resolve();
    }
    if (!inForeground) return wake();
    sleepers.add(wake);
    setTimeout(wake, 0);
  });
}
