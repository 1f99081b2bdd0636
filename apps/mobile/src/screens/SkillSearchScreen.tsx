import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../components/PagedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { SkillRow } from '../components/SkillRow';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { replaceQueryData } from '../lib/queryState';
import { searchSkills } from '../lib/skillSearch';
import { useSkillProgress, useSkills } from '../state/skills';
import { sizes } from '../theme/tokens';

const SINGLE_PAGE_STATE = { hasNextPage: false, nextPageError: null, loadNextPage: () => {} };

export function SkillSearchScreen(): ReactNode {
  const { t } = useTranslation(['common', 'skills']);
  const navigation = useNavigation();
  const curriculum = useSkills();
  const getProgressState = useSkillProgress();
  const [searchText, setSearchText] = useState('');
  // Not deferred: FlashList updates its layouts during render, so it throws in a concurrent one.
  const results = useMemo(
    () => curriculum.data && searchSkills(curriculum.data, searchText),
    [curriculum.data, searchText],
  );

  return (
    <ScreenFrame maxWidth={sizes.readingWidth}>
      <PagedList
        query={{ ...replaceQueryData(curriculum, results), ...SINGLE_PAGE_STATE }}
        rows={results ?? []}
        keyExtractor={(skill) => skill.id}
        renderRow={(skill) => (
          <SkillRow
            isApparatusShown
            skill={skill}
            progressState={getProgressState(skill.id)}
            onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
          />
        )}
        header={
          <>
            <StackHeader isEditor title={t('searchSkills')} />
            <SearchField
              autoFocus
              label={t('searchSkills')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        emptyState={
          <StatusMessage
            illustration="roll"
            title={t('noSkillFound')}
            message={t('skills:noResultMessage')}
          />
        }
        skeleton={['row', 'row', 'row']}
      />
    </ScreenFrame>
  );
}
