import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinCaption } from '../../../lib/text';

import { getUserStatus } from './userStatus';

function SummaryField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack accessible gap="none">
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Stack>
  );
}

export function AccountSummary({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation('accounts');
  const groupNames = joinCaption(...user.groups.map((group) => group.name));
  return (
    <Card variant="inverse">
      <SummaryField label={t('loginId')} value={user.loginId} />
      <SummaryField label={t('groups')} value={groupNames || t('noGroup')} />
      <SummaryField label={t('statusLabel')} value={t(`statusDetail.${getUserStatus(user)}`)} />
    </Card>
  );
}
