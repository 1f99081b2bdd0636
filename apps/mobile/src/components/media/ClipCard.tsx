import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isUnavailable } from '../../lib/queryState';
import { Card } from '../Card';

import { ClipPlayer, type ClipPlayerProps } from './ClipPlayer';

/** A card that holds only a clip. */
export function ClipCard(props: ClipPlayerProps): ReactNode {
  const hasVideoPlayer = props.kind === 'video' && !isUnavailable(props.uri);
  return (
    <Card style={hasVideoPlayer && styles.videoCard}>
      <ClipPlayer {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The video player has its own padding.
  videoCard: { paddingVertical: 0 },
});
