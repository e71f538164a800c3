import { useEffect } from 'react';

import type { Loadable } from './Loaded';
import { observable } from './observable';

interface Deferred<T> {
  /** Never rejects: a failure shows through `useLoaded`, and the next call tries again. */
  load: () => Promise<void>;
  /** Loads it if need be. Once it has arrived, a first draw has it too. */
  useLoaded: () => Loadable<T>;
  /** Waits for somebody else to load it. */
  useArrived: () => T | undefined;
}

/** Code that a browser fetches after the launch. */
export function defer<T>(fetchPart: () => Promise<T>): Deferred<T> {
  const state = observable<{ data?: T; error?: unknown }>({});
  let loading: Promise<void> | null = null;

  function load(): Promise<void> {
    if (loading) return loading;
    state.set({});
    return (loading = fetchPart().then(
      (data) => state.set({ data }),
      (error: unknown) => {
        loading = null;
        state.set({ error });
      },
    ));
  }

  function useLoaded(): Loadable<T> {
    const { data, error } = state.useValue();
    useEffect(() => void load(), []);
    return { data, error, refetch: load };
  }

  return { load, useLoaded, useArrived: () => state.useValue().data };
}
