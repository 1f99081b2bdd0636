import type { ComponentType } from 'react';

import type { Role } from '../api/generated/endpoints.schemas';
import type { IconName } from '../components/Icon';
import { GoalsScreen } from '../screens/GoalsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MyRecordsScreen } from '../screens/MyRecordsScreen';

import { SkillLibraryNavigator } from './SkillLibraryNavigator';

interface TabDefinition {
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS = {
  Home: { component: HomeScreen, icon: 'home-outline', selectedIcon: 'home' },
  Skills: {
    component: SkillLibraryNavigator,
    icon: 'play-circle-outline',
    selectedIcon: 'play-circle',
  },
  Records: {
    component: MyRecordsScreen,
    icon: 'document-text-outline',
    selectedIcon: 'document-text',
  },
  Goals: { component: GoalsScreen, icon: 'flag-outline', selectedIcon: 'flag' },
} satisfies Record<string, TabDefinition>;

export type TabName = keyof typeof TABS;

export const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  learner: ['Home', 'Skills', 'Records', 'Goals'],
  instructor: ['Skills'],
  admin: ['Skills'],
};
