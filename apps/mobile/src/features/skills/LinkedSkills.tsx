import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Checkbox } from '../../components/Checkbox';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SectionHeading } from '../../components/SectionHeading';
import { SkillRow } from '../../components/SkillRow';
import { useProfile } from '../../state/profile';
import { useSkillProgress, useSkillsById } from '../../state/skills';
import { colors, radii, spacing } from '../../theme/tokens';

import { SkillList } from './SkillList';
import { usePreparatoryCheck } from './usePreparatoryCheck';

interface LinkedSkillsProps {
  skill: SkillResponse;
  onOpenSkill: (skillId: string) => void;
}

function ChecklistItem({ skill, onOpenSkill }: LinkedSkillsProps): ReactNode {
  const { t } = useTranslation('skills');
  const { isChecked, error, setChecked } = usePreparatoryCheck(skill.id);
  const getProgressState = useSkillProgress();
  const progressState = getProgressState(skill.id);
  return (
    <View role="group" aria-label={skill.name} style={styles.checklistItem}>
      <SkillRow
        skill={skill}
        // `notStarted` ignores the checkbox, so its badge could contradict it.
        progressState={progressState === 'notStarted' ? undefined : progressState}
        onPress={() => onOpenSkill(skill.id)}
      />
      <View style={styles.checkbox}>
        <Checkbox label={t('preparatoryCheck')} isChecked={isChecked} onChange={setChecked} />
      </View>
      <ErrorNotice error={error} />
    </View>
  );
}

/** The preparatory movements, as a checklist for a learner, and the follow-on skills. */
export function LinkedSkills({ skill, onOpenSkill }: LinkedSkillsProps): ReactNode {
  const { t } = useTranslation('skills');
  const isLearner = useProfile().role === 'learner';
  const skillsById = useSkillsById();
  const preparatorySkills = skill.preparatorySkillIds.flatMap((id) => skillsById.get(id) ?? []);
  const followOnSkills = skill.followOnSkillIds.flatMap((id) => skillsById.get(id) ?? []);
  return (
    <>
      {preparatorySkills.length > 0 && <SectionHeading title={t('preparatorySkills')} />}
      {isLearner ? (
        preparatorySkills.map((item) => (
          <ChecklistItem key={item.id} skill={item} onOpenSkill={onOpenSkill} />
        ))
      ) : (
        <SkillList skills={preparatorySkills} onOpenSkill={onOpenSkill} />
      )}
      {followOnSkills.length > 0 && <SectionHeading title={t('followOnSkills')} />}
      <SkillList skills={followOnSkills} onOpenSkill={onOpenSkill} />
    </>
  );
}

const styles = StyleSheet.create({
  checklistItem: { borderRadius: radii.row, backgroundColor: colors.containerHigh },
  checkbox: { paddingHorizontal: spacing.xxl },
});
