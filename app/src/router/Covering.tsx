import type { ReactNode } from 'react';

/** On a phone the system itself hides a page that another covers. */
export function Covering({ children }: { children: ReactNode; takesFocus?: boolean }): ReactNode {
  return children;
}
