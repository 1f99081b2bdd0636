import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import type { STACK_SCREENS } from './stackScreens';
import type { TabName } from './tabs';

type StackScreens = typeof STACK_SCREENS;
type RouteParams<Props> = Props extends { route: { params: infer Params } } ? Params : undefined;

export type TabParamList = Record<TabName, undefined>;

/** A stack route's parameters are those that its screen declares with `StaticScreenProps`. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
} & { [Name in keyof StackScreens]: RouteParams<ComponentProps<StackScreens[Name]>> };

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` in every screen.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
