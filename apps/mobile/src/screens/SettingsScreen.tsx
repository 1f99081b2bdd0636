import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../components/Columns';
import { NavigationRow } from '../components/NavigationRow';
import { ScrollScreen } from '../components/ScrollScreen';
import { SectionHeading } from '../components/SectionHeading';
import { StackHeader } from '../components/StackHeader';
import { StorageSection } from '../features/downloads/StorageSection';
import { NotificationSettings } from '../features/notifications/NotificationSettings';
import { ProfileCard } from '../features/settings/ProfileCard';
import { SignOutButton } from '../features/settings/SignOutButton';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'auth', 'terms', 'about']);
  const navigation = useNavigation();
  return (
    <ScrollScreen footer={<SignOutButton />}>
      <StackHeader title={t('common:settings')} />
      <Columns
        start={
          <>
            <ProfileCard />
            <NavigationRow
              icon="key-outline"
              title={t('auth:changePasswordTitle')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <NotificationSettings />
          </>
        }
        end={
          <>
            <StorageSection />
            <SectionHeading title={t('information')} />
            <NavigationRow
              icon="document-text-outline"
              title={t('terms:title.terms')}
              onPress={() => navigation.navigate('TermsDocument', { kind: 'terms' })}
            />
            <NavigationRow
              icon="shield-checkmark-outline"
              title={t('terms:title.privacy')}
              onPress={() => navigation.navigate('TermsDocument', { kind: 'privacy' })}
            />
            <NavigationRow
              icon="information-circle-outline"
              title={t('about:title')}
              onPress={() => navigation.navigate('About')}
            />
          </>
        }
      />
    </ScrollScreen>
  );
}
