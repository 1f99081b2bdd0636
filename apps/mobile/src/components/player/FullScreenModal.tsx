import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme/tokens';
import { FULL_WINDOW_MODAL_PROPS } from '../modalProps';

interface FullScreenModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** The platform's own full-screen player has no frame step, mirror or markers. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  return (
    <Modal
      {...FULL_WINDOW_MODAL_PROPS}
      aria-label={props.accessibilityLabel}
      onRequestClose={props.onClose}
    >
      {/* A modal is a separate native window, so it needs its own gesture root and insets. */}
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.content}>{props.children}</SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, padding: spacing.md },
});
