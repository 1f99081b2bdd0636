import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBarOverlapContext } from '../components/ScreenFrame';
import { useLayout } from '../lib/useLayout';
import { useProfile } from '../state/profile';
import { colors, radii, spacing } from '../theme/tokens';

import { TabButtons } from './TabButtons';
import type { TabParamList } from './routes';
import { TAB_NAMES_BY_ROLE, TABS } from './tabs';

const TAB_BAR_HEIGHT = 80;
const TAB_BAR_MARGIN = spacing.sm;

const Tab = createBottomTabNavigator<TabParamList>();

function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + TAB_BAR_MARGIN }]}>
      <TabButtons selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const { role } = useProfile();
  const { isWide } = useLayout();
  return (
    <TabBarOverlapContext value={isWide ? 0 : TAB_BAR_HEIGHT + TAB_BAR_MARGIN}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isWide && <BottomTabBar {...props} />}
      >
        {TAB_NAMES_BY_ROLE[role].map((name) => (
          <Tab.Screen key={name} name={name} component={TABS[name].component} />
        ))}
      </Tab.Navigator>
    </TabBarOverlapContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    // A gap in the background colour separates the bar from the cards that scroll under it.
    borderWidth: spacing.xs,
    borderColor: colors.background,
    backgroundColor: colors.containerHigh,
  },
});
