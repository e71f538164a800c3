import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { openLayers } from '@/ui/layers/stack';

const backGuards = new Set<{ path: string }>();

// The router obeys the browser's Back unasked, so that step is undone and taken as the app's own.
// This listener must be there before the router's, which is why the root layout imports this file.
window.addEventListener('popstate', (event) => {
  if ([...backGuards].every(({ path }) => path === location.pathname)) return;
  event.stopImmediatePropagation();
  const topLayer = openLayers.get().at(-1);
  if (topLayer) topLayer.onClose();
  else window.addEventListener('popstate', () => setTimeout(router.back), { once: true });
  history.forward();
});

export function useUnloadGuard(unsaved: boolean, holdsBack = unsaved): void {
  const path = usePathname();
  const focused = useIsFocused();
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
  useEffect(() => {
    if (!holdsBack || !focused) return undefined;
    const guard = { path };
    backGuards.add(guard);
    return () => void backGuards.delete(guard);
  }, [focused, holdsBack, path]);
}
