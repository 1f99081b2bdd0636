import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '../theme/tokens';

import { FULL_WINDOW_MODAL_PROPS } from './modalProps';

interface FullScreenModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  /** They apply the safe-area insets themselves. */
  children: ReactNode;
}

/** A modal is a separate native window, so it has its own gesture root and safe-area insets. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  return (
    <Modal
      {...FULL_WINDOW_MODAL_PROPS}
      aria-label={props.accessibilityLabel}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>{props.children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
