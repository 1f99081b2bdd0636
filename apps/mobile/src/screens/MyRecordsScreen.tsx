import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../components/StatusMessage';
import { MyRecordsHeader } from '../features/records/MyRecordsHeader';
import { RecordList } from '../features/records/RecordList';
import { useLayout } from '../lib/useLayout';
import type { RecordFilters } from '../state/records/recordFilters';
import { useOwnRecords } from '../state/records/useOwnRecords';
import { useSkillProgress, useSkills } from '../state/skills';

import { RecordSplitView } from './RecordSplitView';

export function MyRecordsScreen(): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { data: skills = [] } = useSkills();
  const getProgressState = useSkillProgress();
  const [filters, setFilters] = useState<RecordFilters>({});
  const [selectedId, setSelectedId] = useState<string>();
  const records = useOwnRecords(filters);

  const selectedRecord = records.data?.find(({ id }) => id === selectedId) ?? records.data?.[0];
  const detailRecordId = isWide ? selectedRecord?.id : undefined;
  const createRecord = (): void => navigation.navigate('NewRecord', {});

  return (
    <RecordSplitView recordId={detailRecordId}>
      <RecordList
        records={records}
        filters={filters}
        filterableSkills={skills.filter(({ id }) => getProgressState(id) !== 'notStarted')}
        onChangeFilters={setFilters}
        selectedRecordId={detailRecordId}
        onOpenRecord={
          isWide ? setSelectedId : (recordId) => navigation.navigate('RecordDetail', { recordId })
        }
        header={<MyRecordsHeader onCreateRecord={createRecord} />}
        emptyState={
          <StatusMessage
            illustration="pullover"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('createFirst'), onPress: createRecord }}
          />
        }
      />
    </RecordSplitView>
  );
}
