import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useRevertAchievement } from '../../state/instructor/achievements';

import type { CellSubject } from './GridCell';

export function RevertDialog(props: CellSubject & { onClose: () => void }): ReactNode {
  const { learner, skill, onClose } = props;
  const { t } = useTranslation('progressGrid');
  const reversal = useRevertAchievement();
  const achievement = { learnerId: learner.id, skillId: skill.id };
  return (
    <ConfirmationDialog
      isOpen
      title={t('revertTitle')}
      message={t('revertMessage', { name: learner.displayName, skillName: skill.name })}
      confirmLabel={t('revertConfirm')}
      isLoading={reversal.isPending}
      error={reversal.error}
      onConfirm={() => reversal.mutate(achievement, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
