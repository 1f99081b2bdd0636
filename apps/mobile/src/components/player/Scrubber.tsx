import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { colors, radii, sizes } from '../../theme/tokens';
import { NumberMarker } from '../NumberMarker';

import type { Playback } from './playbackStore';
import { createTimeline } from './timeline';
import { useMarkerIndex } from './usePlayback';

const MARKER_RADIUS = 14;
const THUMB_RADIUS = 10;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_COUNT = 20;
const NO_MARKERS: number[] = [];

interface ScrubberProps {
  playback: Playback;
  accessibilityLabel: string;
  markerTimesSec?: number[];
  onSeek: (timeSec: number) => void;
}

export function Scrubber(props: ScrubberProps): ReactNode {
  const { playback, accessibilityLabel, markerTimesSec = NO_MARKERS, onSeek } = props;
  const { t } = useTranslation('player');
  const { timeSec, durationSec } = useStore(playback);
  const markerIndex = useMarkerIndex(playback, markerTimesSec);
  const [width, setWidth] = useState(0);

  const timeline = useMemo(
    () =>
      createTimeline({
        durationSec,
        width,
        markerTimesSec: durationSec > 0 ? markerTimesSec : NO_MARKERS,
        minMarkerDistance: 2 * MARKER_RADIUS + 4,
      }),
    [durationSec, width, markerTimesSec],
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .onUpdate(({ x }) => onSeek(timeline.getTimeSec(x - MARKER_RADIUS))),
        Gesture.Tap()
          .runOnJS(true)
          .onStart(({ x }) => onSeek(timeline.getSnappedTimeSec(x - MARKER_RADIUS))),
      ),
    [timeline, onSeek],
  );

  const offset = timeline.getOffset(timeSec);
  const stepSec = durationSec / ACCESSIBILITY_STEP_COUNT;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec * 1000)}
        aria-valuenow={Math.round(timeSec * 1000)}
        aria-valuetext={t('positionValue', {
          timeSec: timeSec.toFixed(1),
          durationSec: durationSec.toFixed(1),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(timeSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec))
        }
        style={styles.touchArea}
      >
        <View style={styles.track} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View style={[styles.fill, { width: offset }]} />
          <View style={[styles.thumb, { left: offset - THUMB_RADIUS }]} />
          {timeline.markerOffsets.map((markerOffset, index) => (
            <View key={index} style={[styles.marker, { left: markerOffset - MARKER_RADIUS }]}>
              <NumberMarker
                value={index + 1}
                variant={index === markerIndex ? 'primary' : 'inverse'}
              />
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: MARKER_RADIUS,
  },
  track: {
    height: 8,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.containerHighest,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: 2 * THUMB_RADIUS,
    height: 2 * THUMB_RADIUS,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  marker: { position: 'absolute' },
});
