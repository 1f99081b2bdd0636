import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvaluationResponse } from '../api/generated/endpoints.schemas';
import { Columns } from '../components/Columns';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { ClipCard } from '../components/media/ClipCard';
import { usePlayback } from '../components/player/usePlayback';
import { AdviceCard } from '../features/evaluations/AdviceCard';
import { useLayout } from '../lib/useLayout';
import { useClipPlayerProps } from '../state/media/useClipPlayerProps';
import type { Clip } from '../state/records/localEntry';

type VideoMomentScreenProps = StaticScreenProps<{ clip: Clip; evaluation: EvaluationResponse }>;

/** A learner's video, paused at the moment that the advice points at. */
export function VideoMomentScreen({ route }: VideoMomentScreenProps): ReactNode {
  const { clip, evaluation } = route.params;
  const { t } = useTranslation('evaluations');
  const { isExtraWide } = useLayout();
  const playback = usePlayback();
  const playerProps = useClipPlayerProps(clip);
  const timeSec = evaluation.videoTimeSec ?? 0;
  const markers = useMemo(() => [{ timeSec, text: evaluation.advice }], [timeSec, evaluation]);
  useEffect(() => playback.getState().seekTo(timeSec), [playback, timeSec]);

  return (
    <ScrollScreen>
      <StackHeader isEditor title={t('momentTitle')} />
      <Columns
        isSideBySide={isExtraWide}
        startRatio={2}
        start={<ClipCard {...playerProps} playback={playback} markers={markers} />}
        end={<AdviceCard evaluation={evaluation} />}
      />
    </ScrollScreen>
  );
}
