import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvaluationResponse, RecordResponse } from '../api/generated/endpoints.schemas';
import { CompactHeader } from '../components/CompactHeader';
import { ScreenFrame } from '../components/ScreenFrame';
import { useToast } from '../components/ToastProvider';
import { useLearnerOverview } from '../features/learnerOverview/queries';
import { getSkillState } from '../features/learnerOverview/skillState';
import { useLayout } from '../lib/useLayout';

import { EvaluationPane } from './EvaluationPane';

type EvaluateScreenProps = StaticScreenProps<{
  record: RecordResponse;
  /** The evaluation to correct. */
  evaluation?: EvaluationResponse;
}>;

export function EvaluateScreen({ route }: EvaluateScreenProps): ReactNode {
  const { record, evaluation } = route.params;
  const { t } = useTranslation('evaluations');
  const navigation = useNavigation();
  const showToast = useToast();
  const { isWide } = useLayout();
  const { data: overview } = useLearnerOverview(record.userId);

  function handleSaved(): void {
    showToast(t('saved'));
    // The instructor may have left while the request was in flight.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenFrame>
      <CompactHeader title={record.ownerName} overline={t(evaluation ? 'correct' : 'evaluate')} />
      <EvaluationPane
        record={record}
        evaluation={evaluation}
        learner={overview?.learner}
        isSkillAchieved={
          overview !== undefined && getSkillState(overview, record.skillId) === 'achieved'
        }
        isSideBySide={isWide}
        saveLabel={t('save')}
        onSaved={handleSaved}
      />
    </ScreenFrame>
  );
}
