import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { SearchField } from '../../components/SearchField';
import { StatusMessage } from '../../components/StatusMessage';
import { searchSkills } from '../../lib/skillSearch';

import { SkillList } from './SkillList';

interface SkillSearchProps {
  skills: SkillResponse[];
  onOpenSkill: (skillId: string) => void;
}

export function SkillSearch({ skills, onOpenSkill }: SkillSearchProps): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const results = useMemo(() => searchSkills(skills, query), [skills, query]);
  return (
    <>
      <SearchField
        autoFocus
        label={t('common:searchSkills')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SkillList skills={results} onOpenSkill={onOpenSkill} />
      {results.length === 0 && (
        <StatusMessage
          illustration="roll"
          title={t('common:noSkillFound')}
          message={t('noResultMessage')}
        />
      )}
    </>
  );
}
