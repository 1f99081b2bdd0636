import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterPreview } from '../../../api/generated/endpoints.schemas';
import { Card } from '../../../components/Card';
import { CountHeadline } from '../../../components/CountHeadline';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';

/** What importing a roster without errors will do, and what it leaves out. */
export function RosterSummary({ preview }: { preview: RosterPreview }): ReactNode {
  const { rows, newGroupNames, ignoredHeadings, ignoredSheetNames } = preview;
  const { t } = useTranslation('roster');
  const newRows = rows.filter((row) => row.existingName === null);
  const existingCount = rows.length - newRows.length;
  const ungroupedCount = newRows.filter((row) => row.groupName === null).length;
  const staffCount = newRows.filter((row) => row.role !== null && row.role !== 'learner').length;
  const warnings = [
    ungroupedCount > 0 && t('ungroupedCount', { count: ungroupedCount }),
    staffCount > 0 && t('staffCount', { count: staffCount }),
    ignoredSheetNames.length > 0 && t('ignoredSheets', { names: ignoredSheetNames.join(', ') }),
    ignoredHeadings.length > 0 && t('ignoredHeadings', { names: ignoredHeadings.join(', ') }),
  ];

  return (
    <>
      <Card variant="inverse" gap="xs" overline={t('readyOverline')}>
        <CountHeadline count={newRows.length} label={t('newAccounts', { count: newRows.length })} />
        {newGroupNames.length > 0 && (
          <Text>
            {t('newGroups', { count: newGroupNames.length, names: newGroupNames.join(', ') })}
          </Text>
        )}
        {existingCount > 0 && <Text>{t('existingCount', { count: existingCount })}</Text>}
      </Card>
      {warnings.map(
        (message) =>
          message && <Notice key={message} tone="warning" icon="warning" message={message} />,
      )}
    </>
  );
}
