import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';

import { PlayerButton } from './PlayerButton';

interface ModelView {
  url: string;
  /** Defined for the default camera view only. */
  posterUri: string | undefined;
  isMirrored: boolean;
  /** The buttons that switch the camera view and mirror the picture. */
  controls: ReactNode;
}

export function useModelView({ clip, modelVideoUrl }: SkillResponse): ModelView {
  const { t } = useTranslation('player');
  const [videoIndex, setVideoIndex] = useState(0);
  const [isMirrored, setIsMirrored] = useState(false);
  const video = clip.videos[videoIndex];
  return {
    url: video?.url ?? modelVideoUrl,
    posterUri: videoIndex === 0 ? clip.posterUrl : undefined,
    isMirrored,
    controls: (
      <>
        {video && clip.videos.length > 1 && (
          <PlayerButton
            icon="videocam-outline"
            text={t(`view.${video.view}`)}
            accessibilityLabel={t('viewLabel', { view: t(`view.${video.view}`) })}
            onPress={() => setVideoIndex((videoIndex + 1) % clip.videos.length)}
          />
        )}
        <PlayerButton
          icon="swap-horizontal"
          text={t('mirror')}
          accessibilityLabel={t('mirror')}
          isChecked={isMirrored}
          onPress={() => setIsMirrored(!isMirrored)}
        />
      </>
    ),
  };
}
