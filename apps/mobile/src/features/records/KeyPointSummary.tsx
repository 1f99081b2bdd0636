import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { NumberMarker } from '../../components/NumberMarker';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

/** The key points of a skill, to read beside a record of it. */
export function KeyPointSummary({ skill }: { skill: SkillResponse }): ReactNode {
  const { t } = useTranslation('skills');
  return (
    <Card overline={t('keyPoints')}>
      {skill.keyPoints.map((keyPoint, index) => (
        <Row key={keyPoint}>
          <NumberMarker variant="secondary" value={index + 1} />
          <Text grow>{keyPoint}</Text>
        </Row>
      ))}
    </Card>
  );
}
