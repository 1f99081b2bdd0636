import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusMessage } from '../../components/StatusMessage';
import type { PagedQueryState } from '../../lib/queryState';
import { useDayFormatter } from '../../lib/useToday';
import type { LocalRecord } from '../../state/records/localRecord';
import { hasActiveFilter } from '../../state/records/recordFilters';
import { useSkillsById } from '../../state/skills';

import { FilterBar } from './FilterBar';
import type { FilterProps } from './FilterSheet';
import { RecordRow } from './RecordRow';
import { buildDayRows, type DayRow } from './dayRows';

interface RecordListProps extends FilterProps {
  records: PagedQueryState<LocalRecord>;
  header: ReactNode;
  /** Shown when there is no record and no filter. */
  emptyState: ReactElement;
  selectedRecordId?: string;
  onOpenRecord: (recordId: string) => void;
}

/** One learner's records, grouped by day, under a filter bar. */
export function RecordList(props: RecordListProps): ReactNode {
  const { records, header, emptyState, selectedRecordId, onOpenRecord, ...filterProps } = props;
  const { t } = useTranslation('records');
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter();
  const rows = useMemo(() => buildDayRows(records.data ?? []), [records.data]);

  function renderRow(row: DayRow): ReactNode {
    if (row.type === 'day') return <SectionHeading title={formatDay(row.localDate)} />;
    const { record } = row;
    return (
      <RecordRow
        record={record}
        skill={skillsById.get(record.skillId)}
        isSelected={record.id === selectedRecordId}
        onPress={() => onOpenRecord(record.id)}
      />
    );
  }

  const noMatchState = (
    <StatusMessage
      illustration="roll"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('clearFilters'), onPress: () => filterProps.onChangeFilters({}) }}
    />
  );

  return (
    <PagedList
      query={records}
      rows={rows}
      renderRow={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      skeleton={['heading', 'row', 'row', 'heading', 'row', 'row']}
      emptyState={hasActiveFilter(filterProps.filters) ? noMatchState : emptyState}
      header={
        <>
          {header}
          <FilterBar {...filterProps} />
        </>
      }
    />
  );
}
