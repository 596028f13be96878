import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';

const PAGE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
};

/**
 * Hides a covered page from eyes, keyboard and screen readers while keeping its layout, so that a
 * list holds its place. The keyboard's focus follows the page, and returns to where it was.
 */
export function Covering({
  children,
  takesFocus = false,
}: {
  children: ReactNode;
  takesFocus?: boolean;
}): ReactNode {
  const isFocused = useIsFocused();
  const page = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (!isFocused || !takesFocus) return;
    const target = lastFocused.current?.isConnected ? lastFocused.current : page.current;
    // After the frame, so that focusing does not force an early layout.
    const timer = setTimeout(() => target?.focus({ preventScroll: true }));
    return () => clearTimeout(timer);
  }, [isFocused, takesFocus]);

  return (
    <div
      ref={page}
      tabIndex={takesFocus ? -1 : undefined}
      role={takesFocus && isFocused ? 'main' : undefined}
      onFocus={event => {
        if (page.current?.contains(event.target)) lastFocused.current = event.target;
      }}
      style={isFocused ? PAGE : { ...PAGE, visibility: 'hidden' }}
    >
      {children}
    </div>
  );
}
