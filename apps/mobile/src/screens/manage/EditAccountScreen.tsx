import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { AccountEditor } from '../../features/manage/accounts/AccountEditor';
import { useUpdateUser } from '../../features/manage/accounts/mutations';
import { useUser } from '../../features/manage/queries';
import { StackLoadingScreen } from '../StackLoadingScreen';

export function EditAccountScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useUser(route.params.userId);
  const save = useUpdateUser(route.params.userId);

  // Leaving must follow the render that disables the editor's discard confirmation.
  const leaveEditor = useEffectEvent(() => {
    showToast(t('saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (save.isSuccess) leaveEditor();
  }, [save.isSuccess]);

  if (!query.data) return <StackLoadingScreen title={t('editTitle')} query={query} />;
  return <AccountEditor user={query.data} save={save} />;
}
