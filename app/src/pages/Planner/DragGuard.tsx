import type { ReactNode } from 'react';

/** On a phone a swipe itself cancels the press beneath it. */
export function DragGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
