import type { ComponentType } from 'react';

import type { Role } from '../api/generated/endpoints.schemas';
import type { IconName } from '../components/Icon';
import { DashboardScreen } from '../screens/DashboardScreen';
import { GoalsScreen } from '../screens/GoalsScreen';
import { GroupFeedScreen } from '../screens/GroupFeedScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MyRecordsScreen } from '../screens/MyRecordsScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';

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
  Group: { component: GroupFeedScreen, icon: 'people-outline', selectedIcon: 'people' },
  Learners: { component: DashboardScreen, icon: 'clipboard-outline', selectedIcon: 'clipboard' },
  Progress: { component: ProgressScreen, icon: 'grid-outline', selectedIcon: 'grid' },
  Manage: { component: ManageScreen, icon: 'id-card-outline', selectedIcon: 'id-card' },
} satisfies Record<string, TabDefinition>;

export type TabName = keyof typeof TABS;

export const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  learner: ['Home', 'Skills', 'Records', 'Group', 'Goals'],
  instructor: ['Learners', 'Progress', 'Skills', 'Group'],
  admin: ['Learners', 'Progress', 'Skills', 'Group', 'Manage'],
};
