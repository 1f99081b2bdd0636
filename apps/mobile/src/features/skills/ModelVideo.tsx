import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { InfoChip } from '../../components/InfoChip';
import { Row } from '../../components/Stack';
import { VideoPlayerCard } from '../../components/player/VideoPlayerCard';
import type { Playback } from '../../components/player/playbackStore';
import { useModelView } from '../../components/player/useModelView';
import { useModelVideoUri } from '../../state/media/modelVideos';

import { listKeyPointMarkers } from './keyPointMarkers';

interface ModelVideoProps {
  skill: SkillResponse;
  playback: Playback;
}

/** The model video, under the facts that a learner must see before copying it. */
export function ModelVideo({ skill, playback }: ModelVideoProps): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const { url, controls, ...viewProps } = useModelView(skill);
  const uri = useModelVideoUri(url);
  const markers = useMemo(() => listKeyPointMarkers(skill), [skill]);
  return (
    <>
      <Row wrap gap="sm">
        <InfoChip label={t(`common:stage.${skill.stage}`)} />
        {skill.requiresInstructor && (
          <InfoChip icon="shield-checkmark-outline" label={t('withInstructor')} />
        )}
      </Row>
      <VideoPlayerCard
        {...viewProps}
        uri={uri}
        accessibilityLabel={t('modelVideo', { skillName: skill.name })}
        playback={playback}
        markers={markers}
        extraControls={controls}
      />
    </>
  );
}
