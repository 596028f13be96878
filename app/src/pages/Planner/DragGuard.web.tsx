import { useRef, type ReactNode } from 'react';

import { space } from '@/constants/theme';

/** A browser ends a mouse drag with a click, which would press whatever the drag began on. */
export function DragGuard({ children }: { children: ReactNode }): ReactNode {
  const pressedAt = useRef(0);
  return (
    <div
      onPointerDownCapture={event => {
        pressedAt.current = event.clientX;
      }}
      onClickCapture={event => {
        // A click from the keyboard or a screen reader has no count, and no place.
        const wasDrag = event.detail > 0 && Math.abs(event.clientX - pressedAt.current) > space.sm;
        if (wasDrag) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
