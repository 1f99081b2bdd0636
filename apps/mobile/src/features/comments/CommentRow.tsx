import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CommentResponse } from '../../api/generated/endpoints.schemas';
import { AuthorHeader } from '../../components/AuthorHeader';
import { Card } from '../../components/Card';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/tokens';

import { useDeleteComment } from './queries';

function DeleteCommentButton({ comment }: { comment: CommentResponse }): ReactNode {
  const { t } = useTranslation('comments');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteComment(comment.id);

  function closeDialog(): void {
    setIsDialogOpen(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('delete', { name: comment.authorName })}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        isLoading={deletion.isPending}
        error={deletion.error}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}

export function CommentRow({ comment }: { comment: CommentResponse }): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <Card gap="sm" style={styles.row}>
      <AuthorHeader
        name={comment.authorName}
        instant={comment.createdAt}
        roleLabel={comment.authorRole === 'learner' ? undefined : t('instructor')}
        trailing={comment.canDelete && <DeleteCommentButton comment={comment} />}
      />
      <Text>{comment.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, borderRadius: radii.input },
});
