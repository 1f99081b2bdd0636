import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BottomSheetHandle } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SkillPickerSheet } from '../../components/SkillPickerSheet';
import { Thumbnail } from '../../components/Thumbnail';
import { useSkillProgress, useSkills } from '../../state/skills';

import { selectSkill } from './draft';
import type { DraftProps } from './useDraftEditor';

export function SkillSelector({ draft, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { data: skills = [] } = useSkills();
  const getProgressState = useSkillProgress();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const skill = skills.find(({ id }) => id === draft.skillId);
  return (
    <>
      <ListRow
        title={skill?.name ?? t('common:chooseSkill')}
        subtitle={skill ? t(`common:taskType.${draft.taskType}`) : t('chooseSkillHint')}
        leading={<Thumbnail source={skill?.clip.thumbnailUrl} />}
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => sheetRef.current?.open()}
      />
      <SkillPickerSheet
        ref={sheetRef}
        skills={skills}
        getProgressState={getProgressState}
        onSelect={(selectedSkill) => updateDraft(selectSkill(draft, selectedSkill))}
      />
    </>
  );
}
