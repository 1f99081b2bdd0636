import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Apparatus, SkillKind, SkillResponse } from '../../api/generated/endpoints.schemas';
import { StatusMessage } from '../../components/StatusMessage';
import { groupBy } from '../../lib/collections';

import { ApparatusSummary } from './ApparatusSummary';
import { StageFilterChip, useStageFilter } from './StageFilter';
import { DrillGroup, SkillGroup } from './TaskGroups';
import { useAchievementCount } from './achievementCount';

interface ApparatusSkillsProps {
  apparatus: Apparatus;
  skills: SkillResponse[];
  downloadControl: ReactNode;
  onOpenSkill: (skillId: string) => void;
}

/** The task groups of one apparatus: drills, then skills, each in curriculum order. */
export function ApparatusSkills(props: ApparatusSkillsProps): ReactNode {
  const { apparatus, skills, downloadControl, onOpenSkill } = props;
  const { t } = useTranslation('skills');
  const [stage, setStage] = useStageFilter();
  const achievement = useAchievementCount(skills.filter((skill) => skill.kind === 'skill'));
  const listedSkills = skills.filter((skill) => stage === 'all' || skill.stage === stage);

  function renderGroups(kind: SkillKind): ReactNode {
    const Group = kind === 'drill' ? DrillGroup : SkillGroup;
    const skillsOfKind = listedSkills.filter((skill) => skill.kind === kind);
    return [...groupBy(skillsOfKind, (skill) => skill.taskGroup)].map(([name, groupSkills]) => (
      <Group key={name} name={name} skills={groupSkills} onOpenSkill={onOpenSkill} />
    ));
  }

  if (skills.length === 0) {
    return (
      <StatusMessage illustration="roll" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }

  return (
    <>
      <ApparatusSummary apparatus={apparatus} achievement={achievement}>
        {downloadControl}
      </ApparatusSummary>
      <StageFilterChip />
      {renderGroups('drill')}
      {renderGroups('skill')}
      {listedSkills.length === 0 && (
        <StatusMessage
          illustration="roll"
          title={t('emptyStageTitle')}
          action={{ label: t('showAllStages'), onPress: () => setStage('all') }}
        />
      )}
    </>
  );
}
