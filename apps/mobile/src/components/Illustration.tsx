import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IllustrationName, illustrations } from '../theme/illustrations';

export function Illustration({
  name,
  maxWidth,
}: {
  name: IllustrationName;
  maxWidth?: number;
}): ReactNode {
  return (
    <Image
      source={illustrations[name]}
      accessibilityLabel=""
      contentFit="contain"
      style={[styles.image, { maxWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 2.7, alignSelf: 'center' },
});
