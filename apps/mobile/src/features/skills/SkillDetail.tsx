import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { InfoChip } from '../../components/InfoChip';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VideoPlayerCard } from '../../components/player/VideoPlayerCard';
import { useLayout } from '../../lib/useLayout';

import { KeyPointsCard } from './KeyPointsCard';
import { LinkedSkills } from './LinkedSkills';

interface SkillDetailProps {
  skill: SkillResponse;
  onOpenSkill: (skillId: string) => void;
}

export function SkillDetail({ skill, onOpenSkill }: SkillDetailProps): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const { isExtraWide } = useLayout();
  return (
    <>
      <Row wrap gap="sm">
        <InfoChip label={t(`common:stage.${skill.stage}`)} />
        {skill.requiresInstructor && (
          <InfoChip icon="shield-checkmark-outline" label={t('withInstructor')} />
        )}
      </Row>
      <Columns
        isSideBySide={isExtraWide}
        startRatio={1.3}
        start={
          <VideoPlayerCard
            uri={skill.modelVideoUrl}
            posterUri={skill.clip.posterUrl}
            accessibilityLabel={t('modelVideo', { skillName: skill.name })}
          />
        }
        end={
          <>
            <KeyPointsCard keyPoints={skill.keyPoints} />
            <Card gap="sm" overline={t('explanation')}>
              <Text>{skill.explanation}</Text>
            </Card>
            <Card gap="sm" overline={t('safety')}>
              <Text>{skill.safetyNote}</Text>
              {skill.taskGroupSafetyNote !== null && <Text>{skill.taskGroupSafetyNote}</Text>}
            </Card>
            <LinkedSkills
              title={t('preparatorySkills')}
              skillIds={skill.preparatorySkillIds}
              onOpenSkill={onOpenSkill}
            />
            <LinkedSkills
              title={t('followOnSkills')}
              skillIds={skill.followOnSkillIds}
              onOpenSkill={onOpenSkill}
            />
          </>
        }
      />
    </>
  );
}
