import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../theme/tokens';

export function FadeIn({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.fade })), [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...props} style={[style, opacityStyle]} />;
}
