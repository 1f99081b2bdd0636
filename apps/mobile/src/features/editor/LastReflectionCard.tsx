import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../lib/useLayout';
import { findLastText } from '../../state/records/localRecord';
import { useOwnRecords } from '../../state/records/useOwnRecords';

import { appendText } from './draft';
import type { DraftProps } from './useDraftEditor';

/** Offers the latest After text of the skill as the intention of a new record. */
export function LastReflectionCard({
  draft,
  updateDraft,
  skillId,
}: DraftProps & { skillId: string }): ReactNode {
  const { t } = useTranslation('editor');
  const { isLargeText } = useLayout();
  const filters = useMemo(() => ({ skillId }), [skillId]);
  const { data: records = [] } = useOwnRecords(filters);
  const reflection = records.map((record) => findLastText(record, 'after')).find(Boolean);
  if (!reflection) return null;

  const isUsed = findLastText(draft, 'before')?.includes(reflection.trim());
  const Layout = isLargeText ? Stack : Row;
  return (
    <Card variant="inverse">
      <Layout>
        <Stack grow={!isLargeText} gap="none">
          <Text variant="overline" tone="secondary">
            {t('lastReflection')}
          </Text>
          <Text variant="bodyStrong" numberOfLines={5}>
            {reflection}
          </Text>
        </Stack>
        <Button
          isCompact
          variant="dark"
          label={t('useReflection')}
          disabled={isUsed}
          onPress={() => updateDraft(appendText(draft, 'before', reflection))}
        />
      </Layout>
    </Card>
  );
}
