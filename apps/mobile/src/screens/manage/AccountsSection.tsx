import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitScreen } from '../../components/SplitScreen';
import {
  AccountFilterBar,
  buildListParams,
  NO_ACCOUNT_FILTERS,
} from '../../features/manage/accounts/AccountFilterBar';
import { AccountList } from '../../features/manage/accounts/AccountList';
import { useUsers } from '../../features/manage/queries';

import { AccountPane } from './ManageAccountScreen';
import { ManageHeader } from './ManageHeader';
import { useDetailSelection } from './useDetailSelection';

export function AccountsSection({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_ACCOUNT_FILTERS);
  // A new key empties the search field, which holds its own text.
  const [filterBarKey, setFilterBarKey] = useState(0);
  const users = useUsers({ search, ...buildListParams(filters) });
  const { detailId, openItem } = useDetailSelection(users.data, (userId) =>
    navigation.navigate('ManageAccount', { userId }),
  );

  function clearFilters(): void {
    setSearch('');
    setFilters(NO_ACCOUNT_FILTERS);
    setFilterBarKey(filterBarKey + 1);
  }

  return (
    <SplitScreen detail={detailId && <AccountPane key={detailId} isEmbedded userId={detailId} />}>
      <AccountList
        users={users}
        selectedId={detailId}
        onOpenAccount={openItem}
        onClearFilters={clearFilters}
        header={
          <>
            <ManageHeader
              tabs={tabs}
              createLabel={t('newTitle')}
              onCreate={() => navigation.navigate('NewAccount')}
            />
            <AccountFilterBar
              key={filterBarKey}
              filters={filters}
              onChangeFilters={setFilters}
              onSearch={setSearch}
            />
          </>
        }
      />
    </SplitScreen>
  );
}
