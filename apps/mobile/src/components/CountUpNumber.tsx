import { type ReactNode, useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../theme/tokens';

import { Text } from './Text';

interface CountUpNumberProps {
  value: number;
  accessibilityLabel: string;
}

/** A large number that counts to `value` when `value` changes. */
export function CountUpNumber({ value, accessibilityLabel }: CountUpNumberProps): ReactNode {
  const [displayedValue, setDisplayedValue] = useState(value);
  const animatedValue = useSharedValue(value);

  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: durationsMs.countUp }));
  }, [animatedValue, value]);
  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setDisplayedValue, current);
    },
  );

  return (
    <Text variant="largeNumber" role="heading" aria-label={accessibilityLabel}>
      {displayedValue}
    </Text>
  );
}
