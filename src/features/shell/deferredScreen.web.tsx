import { createElement, useEffect, type ComponentType, type ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { ReadFailure, Spinner } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { afterPaint } from '@/ui/useAfterPaint';

import { fetchDeferredCode, screenCode } from './deferredCode';
import type { LaterScreen } from './laterScreens';

// A link to a later screen or a search needs its code at once, so that loads while the database opens.
if (location.pathname + location.search !== '/') void screenCode.load();

/** A screen whose code is not among the launch's scripts. It waits only until that has arrived. */
export function deferredScreen<Props extends object>(name: LaterScreen): ComponentType<Props> {
  return function DeferredScreen(props) {
    const code = screenCode.useLoaded();
    if (code.data) return createElement(code.data[name](), props);
    return <Screen>{code.error ? <ReadFailure {...code} /> : <Spinner />}</Screen>;
  };
}

export function DeferredSafekeeping(): ReactNode {
  const screens = screenCode.useArrived();
  return screens && createElement(screens.safekeeping());
}

/** Fetches the rest of the app once the first rows are painted, so that it works offline later. */
export function useFetchAhead(): void {
  const { db } = useApp();
  useEffect(() => {
    const fetchNext = (): void => void afterPaint(() => void fetchDeferredCode());
    db.read(async () => undefined, { background: true }).then(fetchNext, fetchNext);
    addEventListener('online', fetchDeferredCode);
    return () => removeEventListener('online', fetchDeferredCode);
  }, [db]);
}
