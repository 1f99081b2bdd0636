import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RosterImport } from '../../features/manage/roster/RosterImport';

export function ImportRosterScreen(): ReactNode {
  return <RosterImport onDone={useNavigation().goBack} />;
}
