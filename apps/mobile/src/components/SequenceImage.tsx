import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SequenceImageProps extends Omit<ImageProps, 'style'> {
  maxWidth?: number;
}

/** A centred picture of the phases of a movement. */
export function SequenceImage({ maxWidth, ...imageProps }: SequenceImageProps): ReactNode {
  // Yoga applies `aspectRatio` before `maxWidth`, so one element with both would be too tall.
  return (
    <View style={[styles.frame, { maxWidth }]}>
      <Image {...imageProps} contentFit="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  image: { width: '100%', aspectRatio: 2.7 },
});
