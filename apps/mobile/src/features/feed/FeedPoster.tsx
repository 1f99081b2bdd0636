import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { usePosterUri } from '../../state/media/usePosterUri';
import { colors, radii, spacing } from '../../theme/tokens';

/** The poster frame of a shared video. Its size is fixed, so that loading it moves nothing. */
export function FeedPoster({ mediaId }: { mediaId: string }): ReactNode {
  const posterUri = usePosterUri({ kind: 'video', mediaId });
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={posterUri}
        recyclingKey={mediaId}
        cachePolicy="memory"
        contentFit="contain"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.playIcon}>
        <Icon name="play" color={colors.background} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  playIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.inverse },
});
