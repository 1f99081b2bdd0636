import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { QueryFallback } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import type { QueryState } from '../lib/queryState';
import { useSession } from '../state/session';
import { sizes } from '../theme/tokens';

/** Shown while data that the app cannot start without is missing. Sign-out stays available. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <ScrollScreen isCentred maxWidth={sizes.formWidth}>
      <QueryFallback query={query} skeleton={['heading', 'largeCard']} />
      <Button variant="plain" label={t('signOut')} onPress={() => void signOut()} />
    </ScrollScreen>
  );
}
