import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '../components/Stack';
import { PainWarning } from '../features/condition/PainWarning';
import { useTodayCondition } from '../state/conditions/useTodayCondition';
import { spacing } from '../theme/tokens';

/** Render it outside the scroll view, so that the warning is visible at every scroll offset. */
export function PainBanner(): ReactNode {
  const { log } = useTodayCondition();
  return (
    <Stack gap="sm" style={styles.frame}>
      {/* Makes `gap` a top margin that exists only while there is a warning. */}
      <View />
      <PainWarning pain={log?.pain ?? null} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.xl },
});
