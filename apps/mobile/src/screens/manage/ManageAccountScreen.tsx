import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { PaneHeader } from '../../components/PaneHeader';
import { QueryFallback } from '../../components/QueryBoundary';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollPane } from '../../components/ScrollScreen';
import { useToast } from '../../components/ToastProvider';
import { AccountActions } from '../../features/manage/accounts/AccountActions';
import { AccountSummary } from '../../features/manage/accounts/AccountSummary';
import { useUser } from '../../features/manage/queries';

interface AccountPaneProps {
  userId: string;
  isEmbedded?: boolean;
}

export function AccountPane({ userId, isEmbedded }: AccountPaneProps): ReactNode {
  const { t } = useTranslation(['accounts', 'settings']);
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useUser(userId);
  const user = query.data;

  function handleErased(): void {
    showToast(t('erased'));
    if (!isEmbedded) navigation.goBack();
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('editTitle')}
      onPress={() => navigation.navigate('EditAccount', { userId })}
    />
  );

  return (
    <ScrollPane refetch={query.refetch}>
      <PaneHeader
        isEmbedded={isEmbedded}
        title={user?.displayName ?? t('account')}
        overline={user && t(`settings:role.${user.role}`)}
        actions={user && editButton}
      />
      {user ? (
        <Columns
          isSideBySide={isEmbedded ? false : undefined}
          start={<AccountSummary user={user} />}
          end={
            <AccountActions
              user={user}
              onShowCards={(batch) => navigation.navigate('SignInCards', { batch })}
              onErased={handleErased}
            />
          }
        />
      ) : (
        <QueryFallback query={query} skeleton={['card', 'row', 'row']} />
      )}
    </ScrollPane>
  );
}

export function ManageAccountScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  return (
    <ScreenFrame>
      <AccountPane userId={route.params.userId} />
    </ScreenFrame>
  );
}
