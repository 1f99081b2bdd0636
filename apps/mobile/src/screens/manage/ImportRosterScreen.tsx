import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RosterImport } from '../../features/manage/roster/RosterImport';

type ImportRosterScreenProps = StaticScreenProps<{ groupName: string } | undefined>;

export function ImportRosterScreen({ route }: ImportRosterScreenProps): ReactNode {
  const navigation = useNavigation();
  return <RosterImport initialGroupName={route.params?.groupName} onDone={navigation.goBack} />;
}
