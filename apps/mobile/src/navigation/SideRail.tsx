import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../lib/useLayout';
import { colors, radii, spacing } from '../theme/tokens';

import { TabButtons } from './TabButtons';
import type { TabName } from './tabs';

interface SideRailProps {
  selectedIndex: number;
  onSelect: (name: TabName) => void;
  children: ReactNode;
}

/** On a wide screen, shows the tabs beside the whole stack, so they stay on detail screens. */
export function SideRail({ children, ...buttonProps }: SideRailProps): ReactNode {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.layout}>
      {isWide && (
        <ScrollView
          style={styles.railColumn}
          contentContainerStyle={[styles.railContent, { paddingLeft: insets.left + spacing.xl }]}
        >
          <View role="tablist" style={styles.rail}>
            <TabButtons {...buttonProps} />
          </View>
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : insets}>
        <View style={styles.stack}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  railColumn: { flexGrow: 0, flexShrink: 0 },
  railContent: { flexGrow: 1, justifyContent: 'center' },
  rail: {
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.containerHigh,
  },
  stack: { flex: 1 },
});
