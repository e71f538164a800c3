import { useEffect, useId, useSyncExternalStore } from 'react';

/** A value outside React, and a hook that follows it. */
export function observable<T>(initial: T): { get: () => T; set: (value: T) => void; use: () => T } {
  let current = initial;
  const listeners = new Set<() => void>();
  const get = (): T => current;
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    get,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    use: function useValue() {
      return useSyncExternalStore(subscribe, get);
    },
  };
}

/** Gives a hook that tells its component whether a later one that uses the hook is mounted. */
export function layerStack(): () => boolean {
  const layers = observable<string[]>([]);
  return function useIsCovered() {
    const id = useId();
    useEffect(() => {
      layers.set([...layers.get(), id]);
      return () => layers.set(layers.get().filter((other) => other !== id));
    }, [id]);
    return layers.use().slice(0, -1).includes(id);
  };
}
