import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Apparatus } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../lib/useLayout';
import type { IllustrationName } from '../../theme/illustrations';

import type { AchievementCount } from './achievementCount';

const ILLUSTRATION_WIDTH = 420;
const ILLUSTRATION_BY_APPARATUS: Record<Apparatus, IllustrationName> = {
  mat: 'handspring',
  vault: 'vault',
  bar: 'pullover',
};

interface ApparatusSummaryProps {
  apparatus: Apparatus;
  achievement: AchievementCount | undefined;
  /** Controls for the whole apparatus. */
  children: ReactNode;
}

function AchievementMeter(props: AchievementCount & { apparatus: Apparatus }): ReactNode {
  const { apparatus, achievedCount, totalCount } = props;
  const { t } = useTranslation(['skills', 'common']);
  const label = t('skillsAchieved', { apparatus: t(`common:apparatus.${apparatus}`) });
  return (
    <Stack gap="sm">
      <Row gap="xs" align="baseline">
        <Text variant="stackTitle">{achievedCount}</Text>
        <Text variant="cardTitle" tone="secondary">
          /{totalCount}
        </Text>
        <Text grow variant="overline" tone="secondary" align="right">
          {label}
        </Text>
      </Row>
      <ProgressMeter accessibilityLabel={label} value={achievedCount} max={totalCount} />
    </Stack>
  );
}

export function ApparatusSummary(props: ApparatusSummaryProps): ReactNode {
  const { apparatus, achievement, children } = props;
  const { isWide, isShort } = useLayout();
  const illustration = !isShort && (
    <Illustration name={ILLUSTRATION_BY_APPARATUS[apparatus]} maxWidth={ILLUSTRATION_WIDTH} />
  );
  const meter = achievement && <AchievementMeter apparatus={apparatus} {...achievement} />;
  const isSideBySide = isWide && !isShort;
  // `children` has one position in the tree, so a rotation keeps its state.
  return (
    <Stack style={isSideBySide && styles.row}>
      {(illustration || meter) && (
        <Card grow={isSideBySide} gap="sm" justify="center">
          {illustration}
          {!isSideBySide && meter}
        </Card>
      )}
      <Stack grow={isSideBySide}>
        {isSideBySide && meter && <Card>{meter}</Card>}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
