import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTodayCondition } from '../../state/conditions/useTodayCondition';
import { spacing } from '../../theme/tokens';

import { isSeverePain, PainWarning } from './PainWarning';

/** Render it outside the scroll view, so that the warning is visible at every scroll offset. */
export function PainBanner(): ReactNode {
  const { log } = useTodayCondition();
  if (!isSeverePain(log?.pain)) return null;
  return (
    <View style={styles.frame}>
      <PainWarning />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
});
