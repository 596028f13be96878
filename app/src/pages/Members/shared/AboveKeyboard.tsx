import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { tw } from '@/utils/tw';

/**
 * Shortens a whole page while the keyboard is open. Android draws edge to edge and so no longer
 * does that itself; on iOS a scroll view does, and only a page with a fixed foot needs it.
 */
export function AboveKeyboard({
  hasFixedFoot = false,
  children,
}: {
  hasFixedFoot?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasFixedFoot || Platform.OS === 'android'}
      // The keyboard covers the tab bar, for which the page has already left room.
      keyboardVerticalOffset={-useBottomInset()}
      style={tw`flex-1 bg-ground`}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
