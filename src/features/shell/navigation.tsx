import type { ReactElement } from 'react';

export const STACK_OPTIONS = { headerShown: false };

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
