import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Apparatus, ProgressState, SkillResponse } from '../api/generated/endpoints.schemas';
import { searchSkills } from '../lib/skillSearch';

import { ApparatusTabs } from './ApparatusTabs';
import { BottomSheet, type BottomSheetHandle } from './BottomSheet';
import { SearchField } from './SearchField';
import { SkillRow } from './SkillRow';
import { StatusMessage } from './StatusMessage';

export interface SkillOptionsProps {
  skills: SkillResponse[];
  getProgressState: (skillId: string) => ProgressState | undefined;
  onSelect: (skill: SkillResponse) => void;
  initialApparatus?: Apparatus;
}

/** Lists the skills being practised first, then the other skills, then the drills. */
function SkillOptions(props: SkillOptionsProps): ReactNode {
  const { skills, getProgressState, onSelect, initialApparatus = 'mat' } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [apparatus, setApparatus] = useState(initialApparatus);

  function getSortRank(skill: SkillResponse): number {
    if (getProgressState(skill.id) === 'practising') return 0;
    return skill.kind === 'skill' ? 1 : 2;
  }

  const isSearching = searchText.trim() !== '';
  const listedSkills = isSearching
    ? searchSkills(skills, searchText)
    : skills.filter((skill) => skill.apparatus === apparatus);
  listedSkills.sort((first, second) => getSortRank(first) - getSortRank(second));

  return (
    <>
      <SearchField label={t('searchSkills')} value={searchText} onChangeText={setSearchText} />
      {!isSearching && <ApparatusTabs value={apparatus} onSelect={setApparatus} />}
      {listedSkills.map((skill) => (
        <SkillRow
          key={skill.id}
          skill={skill}
          isApparatusShown={isSearching}
          progressState={getProgressState(skill.id)}
          onPress={() => onSelect(skill)}
        />
      ))}
      {listedSkills.length === 0 && <StatusMessage illustration="roll" title={t('noSkillFound')} />}
    </>
  );
}

interface SkillPickerSheetProps extends SkillOptionsProps {
  ref: RefObject<BottomSheetHandle | null>;
}

export function SkillPickerSheet({ ref, onSelect, ...props }: SkillPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectSkill(skill: SkillResponse): void {
    onSelect(skill);
    ref.current?.close();
  }

  return (
    <BottomSheet ref={ref} title={t('chooseSkill')}>
      <SkillOptions {...props} onSelect={selectSkill} />
    </BottomSheet>
  );
}
