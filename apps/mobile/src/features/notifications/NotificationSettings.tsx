import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPreference } from '../../api/generated/endpoints.schemas';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';

import { usePreferences, useSavePreference } from './queries';

function PreferenceSwitch({ preference }: { preference: NotificationPreference }): ReactNode {
  const { t } = useTranslation('notifications');
  const save = useSavePreference();
  const { kind, isBannerEnabled } = save.isPending ? save.variables : preference;
  return (
    <>
      <SwitchRow
        label={t(`kind.${kind}.setting`)}
        isOn={isBannerEnabled}
        onChange={(isOn) => save.mutate({ kind, isBannerEnabled: isOn })}
      />
      <ErrorNotice error={save.error} />
    </>
  );
}

/** The section of Settings that chooses which kinds show a banner. */
export function NotificationSettings(): ReactNode {
  const { t } = useTranslation('notifications');
  const preferences = usePreferences();
  return (
    <>
      <SectionHeading title={t('title')} />
      <Text variant="label" tone="secondary">
        {t('settingsMessage')}
      </Text>
      <QueryBoundary query={preferences} skeleton={['row', 'row']}>
        {({ items }) => items.map((item) => <PreferenceSwitch key={item.kind} preference={item} />)}
      </QueryBoundary>
    </>
  );
}
