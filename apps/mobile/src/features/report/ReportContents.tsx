import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberMarker } from '../../components/NumberMarker';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

const SHEETS = ['summary', 'skills', 'reflections'] as const;

export function ReportContents(): ReactNode {
  const { t } = useTranslation('report');
  return (
    <>
      <Notice tone="warning" icon="lock-closed-outline" message={t('privacy')} />
      <Card variant="inverse" overline={t('contents')}>
        {SHEETS.map((sheet, index) => (
          <Row key={sheet} align="flex-start">
            <NumberMarker variant="dark" value={index + 1} />
            <Text grow>{t(`sheet.${sheet}`)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
