import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListUsersParams, Role, UserStatus } from '../../../api/generated/endpoints.schemas';
import { BottomSheet, type BottomSheetHandle } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { DebouncedSearchField } from '../../../components/DebouncedSearchField';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { useCurrentGroups } from '../queries';

interface AccountFilters {
  role: Role | 'all';
  status: UserStatus | 'all';
  /** A group id, `all` or `none`. */
  group: string;
}

export const NO_ACCOUNT_FILTERS: AccountFilters = { role: 'all', status: 'all', group: 'all' };

export function buildListParams({ role, status, group }: AccountFilters): ListUsersParams {
  return {
    ...(role !== 'all' && { role }),
    ...(status !== 'all' && { status }),
    ...(group === 'none' ? { hasGroup: false } : group !== 'all' && { groupId: group }),
  };
}

interface FilterField {
  name: keyof AccountFilters;
  label: string;
  labelsByOption: Map<string, string>;
}

function useFilterFields(): FilterField[] {
  const { t } = useTranslation(['accounts', 'settings']);
  const { data: groups = [] } = useCurrentGroups();
  const roleLabels = Object.values(Role).map((role) => [role, t(`settings:role.${role}`)] as const);
  const statusLabels = Object.values(UserStatus).map((key) => [key, t(`status.${key}`)] as const);
  const groupLabels = groups.map(({ id, name }) => [id, name] as const);
  return [
    { name: 'role', label: t('role'), labelsByOption: new Map(roleLabels) },
    { name: 'status', label: t('statusLabel'), labelsByOption: new Map(statusLabels) },
    {
      name: 'group',
      label: t('group'),
      labelsByOption: new Map([['none', t('noGroup')], ...groupLabels]),
    },
  ];
}

interface AccountFilterBarProps {
  filters: AccountFilters;
  onChangeFilters: (filters: AccountFilters) => void;
  onSearch: (search: string) => void;
}

export function AccountFilterBar(props: AccountFilterBarProps): ReactNode {
  const { filters, onChangeFilters, onSearch } = props;
  const { t } = useTranslation('accounts');
  const sheetRef = useRef<BottomSheetHandle>(null);
  const fields = useFilterFields();
  const activeFields = fields.filter(({ name }) => filters[name] !== 'all');

  function renderActiveFilter(field: FilterField): ReactNode {
    const label = field.labelsByOption.get(filters[field.name]) ?? field.label;
    return (
      <Chip
        key={field.name}
        isSelected
        trailingIcon="close"
        label={label}
        accessibilityLabel={t('removeFilter', { label })}
        onPress={() => onChangeFilters({ ...filters, [field.name]: 'all' })}
      />
    );
  }

  return (
    <>
      <Row gap="sm">
        <Stack grow>
          <DebouncedSearchField label={t('search')} onSearch={onSearch} />
        </Stack>
        <IconButton
          icon="options-outline"
          label={t('filter')}
          onPress={() => sheetRef.current?.open()}
        />
      </Row>
      {activeFields.length > 0 && (
        <Row wrap gap="sm">
          {activeFields.map(renderActiveFilter)}
        </Row>
      )}
      <BottomSheet
        ref={sheetRef}
        title={t('filter')}
        footer={<Button label={t('showAccounts')} onPress={() => sheetRef.current?.close()} />}
      >
        {fields.map(({ name, label, labelsByOption }) => (
          <ChipGroup
            key={name}
            label={label}
            options={['all', ...labelsByOption.keys()]}
            value={filters[name]}
            getOptionLabel={(option) => labelsByOption.get(option) ?? t('all')}
            onSelect={(option) => onChangeFilters({ ...filters, [name]: option })}
          />
        ))}
      </BottomSheet>
    </>
  );
}
