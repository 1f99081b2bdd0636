import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountEditor } from '../../features/manage/accounts/AccountEditor';
import { useCreateUser } from '../../features/manage/accounts/mutations';
import { SignInCards } from '../../features/manage/cards/SignInCards';

export function NewAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const save = useCreateUser();
  if (save.data) return <SignInCards batch={save.data} onDone={navigation.goBack} />;
  return <AccountEditor save={save} />;
}
