import { type ReactNode, useEffect } from 'react';

import { ScreenFrame } from '../components/ScreenFrame';
import { ConsentForm } from '../features/terms/ConsentForm';
import { ConsentSkeleton } from '../features/terms/ConsentSkeleton';
import { useTermsDocuments } from '../features/terms/queries';
import { useAccount } from '../state/account';
import { reloadProfile, useProfileQuery } from '../state/profile';
import { useSession } from '../state/session';
import { sizes } from '../theme/tokens';

import { AccountLoadingScreen } from './AccountLoadingScreen';

export function ConsentScreen(): ReactNode {
  const account = useAccount();
  const { signOut } = useSession();
  const profile = useProfileQuery();
  const documents = useTermsDocuments();
  const pendingDocument = documents.data?.find((document) => document.agreedAt === null);

  const isComplete = documents.isSuccess && documents.isFetchedAfterMount && !pendingDocument;
  useEffect(() => {
    if (isComplete) void reloadProfile(account);
  }, [isComplete, account]);

  if (documents.isLoading) return <ConsentSkeleton onSignOut={() => void signOut()} />;
  if (!pendingDocument) return <AccountLoadingScreen query={isComplete ? profile : documents} />;
  return (
    <ScreenFrame maxWidth={sizes.readingWidth}>
      <ConsentForm
        key={pendingDocument.id}
        document={pendingDocument}
        onDecline={() => void signOut()}
      />
    </ScreenFrame>
  );
}
