import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { NumberMarker } from '../../components/NumberMarker';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Playback } from '../../components/player/playbackStore';
import { useMarkerIndex } from '../../components/player/usePlayback';
import { sizes, spacing } from '../../theme/tokens';

import { listKeyPointMarkers } from './keyPointMarkers';

interface KeyPointsCardProps {
  skill: SkillResponse;
  playback: Playback;
}

/** Highlights the key point that the video has reached. Pressing one pauses the video there. */
export function KeyPointsCard({ skill, playback }: KeyPointsCardProps): ReactNode {
  const { t } = useTranslation('skills');
  const currentIndex = useMarkerIndex(playback, skill.clip.keyPointTimesSec);
  return (
    <Card variant="inverse" gap="none" overline={t('keyPoints')} style={styles.card}>
      {listKeyPointMarkers(skill).map(({ text, timeSec }, index) => (
        <Touchable
          key={text}
          accessibilityState={{ selected: index === currentIndex }}
          accessibilityHint={t('keyPointHint')}
          onPress={() => playback.getState().seekTo(timeSec)}
          style={styles.keyPoint}
        >
          <NumberMarker variant={index === currentIndex ? 'primary' : 'dark'} value={index + 1} />
          <Stack grow justify="center">
            {/* Reserves the height of the bold text, so the page stays still during playback. */}
            <Text aria-hidden variant="bodyStrong" style={styles.placeholder}>
              {text}
            </Text>
            <Text variant={index === currentIndex ? 'bodyStrong' : 'body'} style={styles.text}>
              {text}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  placeholder: { opacity: 0 },
  text: { position: 'absolute', width: '100%' },
  keyPoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
});
