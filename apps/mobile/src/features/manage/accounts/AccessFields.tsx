import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type GroupResponse,
  Role,
  type UserResponse,
} from '../../../api/generated/endpoints.schemas';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCurrentGroups } from '../queries';
import { toggleId } from '../selection';

import type { AccountFormValues } from './accountSchema';

function isStaffRole(role: Role): boolean {
  return role !== 'learner';
}

interface AccessFieldsProps {
  control: Control<AccountFormValues>;
  /** Omitted for a new account. */
  user?: UserResponse;
}

/** The role and the groups of an account. */
export function AccessFields({ control, user }: AccessFieldsProps): ReactNode {
  const { t } = useTranslation(['accounts', 'settings']);
  const groupsQuery = useCurrentGroups();
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const {
    field: { value: groupIds, onChange: setGroupIds },
  } = useController({ control, name: 'groupIds' });

  // A learner who becomes an instructor would otherwise see their peers' private records.
  function selectRole(newRole: Role): void {
    setRole(newRole);
    if (!user || isStaffRole(newRole) === isStaffRole(role)) return;
    const isReverted = isStaffRole(newRole) === isStaffRole(user.role);
    setGroupIds(isReverted ? user.groups.map(({ id }) => id) : []);
  }

  function renderGroups(groups: GroupResponse[]): ReactNode {
    if (groups.length === 0) return <Text tone="secondary">{t('noGroupsYet')}</Text>;
    return (
      <Row wrap gap="sm">
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={groupIds.includes(id) ? 'checkmark' : 'add'}
            isSelected={groupIds.includes(id)}
            onPress={() => setGroupIds(toggleId(groupIds, id))}
          />
        ))}
      </Row>
    );
  }

  return (
    <>
      <Card>
        <ChipGroup
          label={t('role')}
          options={Object.values(Role)}
          value={role}
          getOptionLabel={(option) => t(`settings:role.${option}`)}
          onSelect={selectRole}
        />
        <Text variant="label" tone="secondary">
          {t(`roleHelp.${role}`)}
        </Text>
        {user && role !== user.role && (
          <Notice tone="warning" icon="log-out-outline" message={t('roleChangeNotice')} />
        )}
      </Card>
      <Card gap="sm" overline={t('groups')}>
        <QueryBoundary query={groupsQuery} skeleton={['row']}>
          {renderGroups}
        </QueryBoundary>
      </Card>
    </>
  );
}
