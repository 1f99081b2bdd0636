import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Apparatus } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { IllustrationName } from '../../theme/illustrations';

import type { AchievementCount } from './achievementCount';

const ILLUSTRATION_BY_APPARATUS: Record<Apparatus, IllustrationName> = {
  mat: 'handspring',
  vault: 'vault',
  bar: 'pullover',
};

interface ApparatusSummaryProps {
  apparatus: Apparatus;
  /** Undefined for an instructor. */
  achievement: AchievementCount | undefined;
}

export function ApparatusSummary({ apparatus, achievement }: ApparatusSummaryProps): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const label = t('skillsAchieved', { apparatus: t(`common:apparatus.${apparatus}`) });
  return (
    <Card gap="sm">
      <Illustration name={ILLUSTRATION_BY_APPARATUS[apparatus]} />
      {achievement && (
        <>
          <Row gap="xs" align="baseline">
            <Text variant="stackTitle">{achievement.achievedCount}</Text>
            <Text variant="cardTitle" tone="secondary">
              /{achievement.totalCount}
            </Text>
            <Text grow variant="overline" tone="secondary" align="right">
              {label}
            </Text>
          </Row>
          <ProgressMeter
            accessibilityLabel={label}
            value={achievement.achievedCount}
            max={achievement.totalCount}
          />
        </>
      )}
    </Card>
  );
}
