import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { ErrorNotice } from './ErrorNotice';
import { Row } from './Stack';
import { Text } from './Text';
import { FULL_WINDOW_MODAL_PROPS } from './modalProps';

interface ConfirmationDialogProps {
  isOpen: boolean;
  title: string;
  /** Names what the action loses. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isLoading?: boolean;
  error?: unknown;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactNode {
  const { isOpen, title, message, confirmLabel, onConfirm, onCancel, isLoading, error } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      {...FULL_WINDOW_MODAL_PROPS}
      transparent
      visible={isOpen}
      aria-label={title}
      onRequestClose={() => !isLoading && onCancel()}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.content}
      >
        <Card style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
          <ErrorNotice error={error} />
          <Row wrap style={styles.actions}>
            <Button
              grow
              variant="secondary"
              label={t('cancel')}
              disabled={isLoading}
              onPress={onCancel}
            />
            <Button grow label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 420, padding: spacing.xxl },
  actions: { marginTop: spacing.sm },
});
