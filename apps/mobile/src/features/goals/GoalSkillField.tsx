import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import type { BottomSheetHandle } from '../../components/BottomSheet';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { SkillPickerSheet } from '../../components/SkillPickerSheet';
import { SkillRow } from '../../components/SkillRow';
import { useSkillProgress } from '../../state/skills';

interface GoalSkillFieldProps {
  skills: SkillResponse[];
  skillId: string;
  errorMessage: string | undefined;
  onChange: (skillId: string) => void;
}

export function GoalSkillField(props: GoalSkillFieldProps): ReactNode {
  const { skills, skillId, errorMessage, onChange } = props;
  const { t } = useTranslation();
  const getProgressState = useSkillProgress();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const openSheet = (): void => sheetRef.current?.open();
  const skill = skills.find(({ id }) => id === skillId);
  return (
    <>
      {skill ? (
        <SkillRow
          skill={skill}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={openSheet}
        />
      ) : (
        <NavigationRow icon="body-outline" title={t('chooseSkill')} onPress={openSheet} />
      )}
      <FieldError message={errorMessage} />
      <SkillPickerSheet
        ref={sheetRef}
        skills={skills}
        getProgressState={getProgressState}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}
