import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../../components/StatusMessage';
import { useProfile } from '../../state/profile';

interface FeedEmptyStateProps {
  isSearching: boolean;
  onCreateRecord: () => void;
}

export function FeedEmptyState({ isSearching, onCreateRecord }: FeedEmptyStateProps): ReactNode {
  const { t } = useTranslation(['feed', 'common']);
  const isLearner = useProfile().role === 'learner';
  if (isSearching) {
    return (
      <StatusMessage illustration="roll" title={t('noMatchTitle')} message={t('noMatchMessage')} />
    );
  }
  return (
    <StatusMessage
      illustration="handspring"
      title={t('emptyTitle')}
      message={t(isLearner ? 'emptyMessage' : 'instructorEmptyMessage')}
      action={isLearner ? { label: t('common:newRecord'), onPress: onCreateRecord } : undefined}
    />
  );
}
