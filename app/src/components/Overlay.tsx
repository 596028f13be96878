import { useEffect, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface Props {
  label: string;
  /** Android's back button and the browser's Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A layer above everything, for sheets, dialogs and the picture viewer. */
export const Overlay = Platform.OS === 'web' ? BrowserOverlay : PhoneOverlay;

// The browser's Modal keeps the keyboard's focus inside, and hands it back afterwards.
function BrowserOverlay({ label, onRequestClose, children }: Props): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

// Not a native Modal: iOS drops a dialog or a browser that opens while one is closing.
function PhoneOverlay({ onRequestClose, children }: Props): ReactNode {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
