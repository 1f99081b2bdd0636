import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Apparatus,
  type LearnerOverview,
  type SkillResponse,
} from '../../api/generated/endpoints.schemas';
import type { BottomSheetHandle } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ProgressMeter } from '../../components/ProgressMeter';
import { SkillPickerSheet } from '../../components/SkillPickerSheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { joinCaption } from '../../lib/text';
import { useCreateAchievements } from '../../state/instructor/achievements';
import { useSkills } from '../../state/skills';

import { AchievementRow } from './AchievementRow';
import { EmptySection } from './EmptySection';
import { getSkillState } from './skillState';

/** The achieved count, then each skill that the learner has started or checked. */
function ApparatusProgress(props: { overview: LearnerOverview; apparatus: Apparatus }): ReactNode {
  const { overview, apparatus } = props;
  const { t } = useTranslation(['learnerOverview', 'common']);
  const { data: skills = [] } = useSkills();
  const rows = skills
    .filter((skill) => skill.apparatus === apparatus)
    .map((skill) => ({
      skill,
      state: getSkillState(overview, skill.id),
      hasPreparatoryCheck: overview.preparatoryChecks.some(({ skillId }) => skillId === skill.id),
    }));
  const countedRows = rows.filter(({ skill }) => skill.kind === 'skill');
  const achievedCount = countedRows.filter(({ state }) => state === 'achieved').length;
  const name = t(`common:apparatus.${apparatus}`);
  const countLabel = t('achievedCount', { achievedCount, totalCount: countedRows.length });

  return (
    <Stack gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="cardTitle" role="heading">
          {name}
        </Text>
        <Text variant="overline" tone="secondary">
          {countLabel}
        </Text>
      </Row>
      <ProgressMeter
        accessibilityLabel={joinCaption(name, countLabel)}
        value={achievedCount}
        max={countedRows.length}
      />
      {rows
        .filter((row) => row.state !== 'notStarted' || row.hasPreparatoryCheck)
        .map((row) => (
          <AchievementRow key={row.skill.id} learnerId={overview.learner.id} {...row} />
        ))}
    </Stack>
  );
}

export function SkillSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { t } = useTranslation('learnerOverview');
  const { data: skills = [] } = useSkills();
  const showToast = useToast();
  const creation = useCreateAchievements();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const hasRows = overview.progress.length > 0 || overview.preparatoryChecks.length > 0;

  function markAchieved(skill: SkillResponse): void {
    creation.mutate([{ learnerId: overview.learner.id, skillId: skill.id }], {
      onSuccess: () => showToast(t('marked', { skillName: skill.name })),
    });
  }

  return (
    <Stack gap="xl">
      <Stack gap="sm">
        {hasRows ? (
          <Text variant="label" tone="secondary">
            {t('skillsHint')}
          </Text>
        ) : (
          <EmptySection section="skills" />
        )}
        <Button
          isCompact
          variant="container"
          icon="ribbon-outline"
          label={t('markSkill')}
          isLoading={creation.isPending}
          onPress={() => sheetRef.current?.open()}
        />
        <ErrorNotice error={creation.error} />
      </Stack>
      {hasRows &&
        Object.values(Apparatus).map((apparatus) => (
          <ApparatusProgress key={apparatus} overview={overview} apparatus={apparatus} />
        ))}
      <SkillPickerSheet
        ref={sheetRef}
        skills={skills.filter(({ id }) => getSkillState(overview, id) !== 'achieved')}
        getProgressState={(skillId) => getSkillState(overview, skillId)}
        onSelect={markAchieved}
      />
    </Stack>
  );
}
