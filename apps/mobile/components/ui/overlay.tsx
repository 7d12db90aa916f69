import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** A layer over the whole app, closed by Android's back button, Escape and VoiceOver's escape gesture. */
export function Overlay({ label, onClose, children }: Props) {
  // iOS presents one Modal at a time, and a sheet may ask for a confirmation in another.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
