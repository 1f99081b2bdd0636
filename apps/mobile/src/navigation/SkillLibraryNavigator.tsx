import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Apparatus } from '../api/generated/endpoints.schemas';
import { ApparatusTabs } from '../components/ApparatusTabs';
import { ApparatusScreen } from '../screens/ApparatusScreen';
import { SkillLibraryScreen } from '../screens/SkillLibraryScreen';
import { spacing } from '../theme/tokens';

const APPARATUS_NAMES = Object.values(Apparatus);

const Tab = createBottomTabNavigator<Record<Apparatus, undefined>>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View style={styles.tabBar}>
      <ApparatusTabs
        value={APPARATUS_NAMES[state.index]}
        onSelect={(apparatus) => navigation.navigate(apparatus)}
      />
    </View>
  );
}

export function SkillLibraryNavigator(): ReactNode {
  return (
    <SkillLibraryScreen>
      <Tab.Navigator
        backBehavior="none"
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {APPARATUS_NAMES.map((apparatus) => (
          <Tab.Screen key={apparatus} name={apparatus} component={ApparatusScreen} />
        ))}
      </Tab.Navigator>
    </SkillLibraryScreen>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
