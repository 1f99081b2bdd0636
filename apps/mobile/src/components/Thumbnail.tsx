import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImageCachePolicy } from '../lib/imageCachePolicy';
import { colors, radii, sizes } from '../theme/tokens';

import { Icon, type IconName } from './Icon';

interface ThumbnailProps {
  source?: string;
  /** Visible while there is no picture. */
  icon?: IconName;
}

export function Thumbnail({ source, icon = 'body-outline' }: ThumbnailProps): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={icon} color={colors.textPrimary} />
      {source !== undefined && (
        <Image
          source={source}
          recyclingKey={source}
          cachePolicy={getImageCachePolicy(source)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.containerHighest,
  },
});
