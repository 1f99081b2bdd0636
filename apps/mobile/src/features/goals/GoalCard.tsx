import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GoalResponse } from '../../api/generated/endpoints.schemas';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SequencePicture } from '../../components/SequencePicture';
import { Row, Stack } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { useLayout } from '../../lib/useLayout';
import { useSkillsById } from '../../state/skills';
import { spacing } from '../../theme/tokens';

import { GoalRow } from './GoalRow';
import { useSetGoalState } from './queries';

interface GoalCardProps {
  goal: GoalResponse;
  onOpenSkill: () => void;
  onEdit: () => void;
}

export function GoalCard({ goal, onOpenSkill, onEdit }: GoalCardProps): ReactNode {
  const { t } = useTranslation('goals');
  const { isWide, isShort, isLargeText } = useLayout();
  const skill = useSkillsById().get(goal.skillId);
  const showToast = useToast();
  const setState = useSetGoalState(goal.id, (state) => showToast(t(`stateChanged.${state}`)));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function getButtonProps(action: string): Omit<ButtonProps, 'onPress'> {
    return {
      isCompact: true,
      grow: isLargeText,
      variant: 'secondary',
      label: action,
      accessibilityLabel: t('actionLabel', { action, text: goal.text }),
      disabled: setState.isPending,
    };
  }

  function reopenGoal(): void {
    setIsDialogOpen(false);
    setState.mutate('open');
  }

  return (
    <Card gap="none" style={styles.card}>
      {isWide && !isShort && skill && (
        <Stack style={styles.picture}>
          <SequencePicture skill={skill} />
        </Stack>
      )}
      <GoalRow isTitleExpanded goal={goal} onPress={onOpenSkill} />
      <Stack gap="sm" style={styles.actions}>
        <ErrorNotice error={setState.error} />
        {goal.state === 'open' ? (
          <Row wrap gap="sm">
            <Button {...getButtonProps(t('edit'))} onPress={onEdit} />
            <Button
              {...getButtonProps(t('action.dropped'))}
              onPress={() => setState.mutate('dropped')}
            />
            <Button
              {...getButtonProps(t('action.done'))}
              grow
              icon="checkmark"
              onPress={() => setState.mutate('done')}
            />
          </Row>
        ) : (
          <Button
            {...getButtonProps(t('action.open'))}
            icon="arrow-undo-outline"
            onPress={goal.state === 'done' ? () => setIsDialogOpen(true) : reopenGoal}
          />
        )}
      </Stack>
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('reopenTitle')}
        message={t('reopenMessage')}
        confirmLabel={t('reopenConfirm')}
        onConfirm={reopenGoal}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.xs },
  picture: { padding: spacing.md, paddingBottom: 0 },
  actions: { marginTop: 'auto', padding: spacing.sm, paddingTop: spacing.xs },
});
