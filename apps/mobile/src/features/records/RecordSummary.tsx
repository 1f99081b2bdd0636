import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoChip } from '../../components/InfoChip';
import { Row } from '../../components/Stack';
import type { LocalRecord } from '../../state/records/localRecord';

import { SyncNotice } from './SyncNotice';

/** The task type, visibility and sync state of a record. */
export function RecordSummary({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation();
  // `RecordModeration` states who can see a hidden record.
  const isHiddenFromGroup = record.visibility === 'group' && record.serverCopy?.isHidden;
  return (
    <>
      <Row wrap gap="sm">
        <InfoChip label={t(`taskType.${record.taskType}`)} />
        {!isHiddenFromGroup && (
          <InfoChip
            icon={record.visibility === 'group' ? 'people-outline' : 'lock-closed-outline'}
            label={t(`visibility.${record.visibility}`)}
          />
        )}
      </Row>
      <SyncNotice record={record} />
    </>
  );
}
