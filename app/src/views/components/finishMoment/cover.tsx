import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers every screen. On iOS, a Modal that opens behind a sheet or a picker never shows, and takes every touch. */
export function Cover({ label, onClose, children }: Props): ReactElement {
  return Platform.OS === 'ios' ? (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  ) : (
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
