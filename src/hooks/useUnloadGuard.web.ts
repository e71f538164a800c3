import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

let guardedPath: string | null = null;

// The router obeys the browser's Back unasked, so that step is undone and taken as the app's own.
// This listener must be there before the router's, which is why the root layout imports this file.
window.addEventListener('popstate', (event) => {
  if (guardedPath === null || location.pathname === guardedPath) return;
  event.stopImmediatePropagation();
  window.addEventListener('popstate', () => setTimeout(router.back), { once: true });
  history.forward();
});

export function useUnloadGuard(unsaved: boolean): void {
  const path = usePathname();
  const focused = useIsFocused();
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    if (focused) guardedPath = path;
    return () => {
      window.removeEventListener('beforeunload', ask);
      if (focused) guardedPath = null;
    };
  }, [focused, path, unsaved]);
}
