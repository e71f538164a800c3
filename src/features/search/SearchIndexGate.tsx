import type { ReactNode } from 'react';

export function SearchIndexGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
