import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvaluationResponse, RecordResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryBoundary';
import { Row } from '../../components/Stack';
import { useProfile } from '../../state/profile';
import { convertServerEntry } from '../../state/records/localEntry';

import { AdviceCard } from './AdviceCard';
import { useRecordEvaluations } from './queries';

interface EvaluationActionsProps {
  record: RecordResponse;
  evaluation: EvaluationResponse;
}

function EvaluationActions({ record, evaluation }: EvaluationActionsProps): ReactNode {
  const { t } = useTranslation('evaluations');
  const navigation = useNavigation();
  const isAuthor = useProfile().id === evaluation.instructorId;
  const clip = record.entries
    .map(convertServerEntry)
    .filter((entry) => entry.kind !== 'text')
    .find((entry) => entry.mediaId === evaluation.mediaId);
  if (!clip && !isAuthor) return null;
  return (
    <Row wrap gap="sm">
      {clip && evaluation.videoTimeSec !== null && (
        <Button
          isCompact
          variant="dark"
          icon="play"
          label={t('openMoment', { time: evaluation.videoTimeSec.toFixed(1) })}
          onPress={() => navigation.navigate('VideoMoment', { clip, evaluation })}
        />
      )}
      {isAuthor && (
        <Button
          isCompact
          variant="dark"
          icon="create-outline"
          label={t('correct')}
          onPress={() => navigation.navigate('Evaluate', { record, evaluation })}
        />
      )}
    </Row>
  );
}

function EvaluationList({ record }: { record: RecordResponse }): ReactNode {
  const query = useRecordEvaluations(record.id);
  if (!query.data) return record.isEvaluated && <QueryFallback query={query} skeleton={['card']} />;
  return query.data.map((evaluation, index) => (
    <AdviceCard
      key={evaluation.id}
      evaluation={evaluation}
      variant={index === 0 ? 'inverse' : 'container'}
    >
      <EvaluationActions record={record} evaluation={evaluation} />
    </AdviceCard>
  ));
}

/** A record's evaluations, newest first. Renders nothing for a peer. */
export function RecordEvaluations({ record }: { record: RecordResponse }): ReactNode {
  const { id, role } = useProfile();
  const isPeer = role === 'learner' && id !== record.userId;
  return !isPeer && <EvaluationList record={record} />;
}

export function EvaluateButton({ record }: { record: RecordResponse }): ReactNode {
  const { t } = useTranslation('evaluations');
  const navigation = useNavigation();
  return (
    <Button
      variant={record.isEvaluated ? 'secondary' : 'primary'}
      label={t(record.isEvaluated ? 'evaluateAgain' : 'evaluate')}
      onPress={() => navigation.navigate('Evaluate', { record })}
    />
  );
}
