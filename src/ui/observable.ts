import { useSyncExternalStore } from 'react';

interface Observable<T> {
  get: () => T;
  set: (value: T) => void;
  useValue: () => T;
}

/** A value outside React, and a hook that follows it. */
export function observable<T>(initial: T): Observable<T> {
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
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
