import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function RosterFormatCard(): ReactNode {
  const { t } = useTranslation('roster');
  return (
    <Card variant="inverse" overline={t('formatOverline')}>
      <Row wrap align="flex-start">
        {t('exampleColumns', { returnObjects: true }).map(([heading, ...cells]) => (
          <Stack key={heading} gap="none" style={styles.column}>
            <Text variant="bodyStrong">{heading}</Text>
            <Text variant="label">{cells.join('\n')}</Text>
          </Stack>
        ))}
      </Row>
      <Text variant="label" tone="secondary">
        {t('formatHelp')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text, a column wraps as a whole instead of breaking its words.
  column: { flexGrow: 1 },
});
