import { DarkTheme, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { colors } from '../theme/tokens';

import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';
import { STACK_SCREENS } from './stackScreens';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

const Stack = createNativeStackNavigator();

/** The tabs and the screens above them, for a user who has passed consent and password checks. */
export function AccountNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, navigation, children }) => (
          <SideRail
            selectedIndex={state.routes[0]?.state?.index ?? 0}
            onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
          >
            {children}
          </SideRail>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
