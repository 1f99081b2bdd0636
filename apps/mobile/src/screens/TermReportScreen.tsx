import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupSummary } from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { ErrorNotice } from '../components/ErrorNotice';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { ReportContents } from '../features/report/ReportContents';
import { ReportRangeFields } from '../features/report/ReportRangeFields';
import { getReportRange, validateRange } from '../features/report/reportRange';
import { getToday } from '../lib/dates';
import { useShareApiFile } from '../state/useShareApiFile';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function TermReportScreen({ route }: StaticScreenProps<{ group: GroupSummary }>): ReactNode {
  const { group } = route.params;
  const { t } = useTranslation('report');
  const share = useShareApiFile();
  const [range, setRange] = useState(() => getReportRange('term', getToday()));

  function shareReport(): void {
    const { fromDate, toDate } = range;
    share.mutate({
      path: `/groups/${group.id}/report?fromDate=${fromDate}&toDate=${toDate}`,
      fileName: `${group.name}_${fromDate}_${toDate}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
    });
  }

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button
            icon="share-outline"
            label={t('share')}
            disabled={validateRange(range) !== undefined}
            isLoading={share.isPending}
            onPress={shareReport}
          />
        </>
      }
    >
      <StackHeader overline={group.name} title={t('title')} />
      <Columns
        start={<ReportRangeFields range={range} onChange={setRange} />}
        end={<ReportContents />}
      />
    </ScrollScreen>
  );
}
