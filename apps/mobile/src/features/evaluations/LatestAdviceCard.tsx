import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EvaluationResponse } from '../../api/generated/endpoints.schemas';
import { Touchable } from '../../components/Touchable';

import { AdviceCard } from './AdviceCard';

/** The cream card of Home, which opens the evaluated record. */
export function LatestAdviceCard({ evaluation }: { evaluation: EvaluationResponse }): ReactNode {
  const navigation = useNavigation();
  const { recordId } = evaluation;
  return (
    <Touchable onPress={() => navigation.navigate('RecordDetail', { recordId })}>
      <AdviceCard evaluation={evaluation} maxLineCount={4} />
    </Touchable>
  );
}
