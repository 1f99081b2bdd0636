import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { ConsentScreen } from '../screens/ConsentScreen';
import { SetPasswordScreen } from '../screens/SetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { AccountContext } from '../state/account';
import { ProfileContext, useProfileQuery } from '../state/profile';
import { useSession } from '../state/session';

import { AccountNavigator, type AccountNavigatorProps } from './AccountNavigator';

function SignedInNavigator(props: AccountNavigatorProps): ReactNode {
  const query = useProfileQuery();
  const profile = query.data;
  if (!profile) return <AccountLoadingScreen query={query} />;
  if (profile.mustConsent) return <ConsentScreen />;
  if (profile.mustChangePassword) return <SetPasswordScreen />;
  return (
    <ProfileContext value={profile}>
      <AccountNavigator key={profile.role} {...props} />
    </ProfileContext>
  );
}

/** Sign-in, consent and the password change replace the navigator, so Back cannot skip them. */
export function RootNavigator(props: AccountNavigatorProps): ReactNode {
  const { session } = useSession();
  if (session.status !== 'signedIn') return <SignInScreen />;
  return (
    <AccountContext value={session.account}>
      <QueryClientProvider client={session.account.queryClient}>
        <SignedInNavigator {...props} />
      </QueryClientProvider>
    </AccountContext>
  );
}
