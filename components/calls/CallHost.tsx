import type { ReactNode } from 'react';

export function CallHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
