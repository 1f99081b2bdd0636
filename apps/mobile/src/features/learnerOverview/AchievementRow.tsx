import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressState, SkillResponse } from '../../api/generated/endpoints.schemas';
import { Checkbox } from '../../components/Checkbox';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SkillRow } from '../../components/SkillRow';
import { joinCaption } from '../../lib/text';
import { useCreateAchievements, useRevertAchievement } from '../../state/instructor/achievements';

interface AchievementRowProps {
  learnerId: string;
  skill: SkillResponse;
  state: ProgressState;
  hasPreparatoryCheck: boolean;
}

export function AchievementRow(props: AchievementRowProps): ReactNode {
  const { learnerId, skill, state, hasPreparatoryCheck } = props;
  const { t } = useTranslation(['learnerOverview', 'common']);
  const creation = useCreateAchievements();
  const reversal = useRevertAchievement();
  const achievement = { learnerId, skillId: skill.id };
  const isAchieved = state === 'achieved';
  return (
    <>
      <SkillRow
        skill={skill}
        subtitle={joinCaption(t(`common:progress.${state}`), hasPreparatoryCheck && t('checked'))}
        trailing={
          <Checkbox
            isLabelHidden
            label={t('achievedLabel', { skillName: skill.name })}
            isChecked={creation.isPending || (isAchieved && !reversal.isPending)}
            disabled={creation.isPending || reversal.isPending}
            onChange={(isChecked) =>
              isChecked ? creation.mutate([achievement]) : reversal.mutate(achievement)
            }
          />
        }
      />
      <ErrorNotice error={isAchieved ? reversal.error : creation.error} />
    </>
  );
}
