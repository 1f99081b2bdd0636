import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { SequencePicture } from '../../components/SequencePicture';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function SequenceCard({ skill }: { skill: SkillResponse }): ReactNode {
  const { t } = useTranslation('skills');
  return (
    <Card gap="xs" style={styles.card}>
      <Text variant="label" tone="secondary" align="center">
        {t('animatedModelNote')}
      </Text>
      <SequencePicture skill={skill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
