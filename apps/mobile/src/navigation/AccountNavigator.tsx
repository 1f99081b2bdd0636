import { DarkTheme, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { NotificationBanner } from '../features/notifications/NotificationBanner';
import { useRealtimeEvents } from '../state/realtime/useRealtimeEvents';
import { colors } from '../theme/tokens';

import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';
import { STACK_SCREENS } from './stackScreens';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

const Stack = createNativeStackNavigator();

export interface AccountNavigatorProps {
  /** The HTTP address of the event server, if it is not the API itself. */
  realtimeUrl?: string;
}

/** The tabs and the screens above them, for a user who has passed consent and password checks. */
export function AccountNavigator({ realtimeUrl }: AccountNavigatorProps): ReactNode {
  useRealtimeEvents(realtimeUrl);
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
      <NotificationBanner />
    </NavigationContainer>
  );
}
