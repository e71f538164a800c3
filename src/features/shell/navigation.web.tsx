import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

// Any other presentation takes the screen beneath out of the layout, and its list loses its place.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

/** Covered screens and other tabs keep their layout, but leave the keyboard's path. */
function Stage({ children }: { children: ReactElement }): ReactElement {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <Stage>{children}</Stage>;
}
