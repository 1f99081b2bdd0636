import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/TitleHeader';
import { useToday } from '../../lib/useToday';
import { useOwnRecords } from '../../state/records/useOwnRecords';

export function MyRecordsHeader({ onCreateRecord }: { onCreateRecord: () => void }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const monthPrefix = moment(useToday()).format('YYYY-MM');
  const { data: records = [], hasNextPage } = useOwnRecords();
  const count = records.filter((record) => record.localDate.startsWith(monthPrefix)).length;
  const isCountComplete = count < records.length || !hasNextPage;
  return (
    <TitleHeader
      title={t('title')}
      overline={count > 0 && isCountComplete ? t('monthCount', { count }) : t('overline')}
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label={t('common:newRecord')}
          onPress={onCreateRecord}
        />
      }
    />
  );
}
