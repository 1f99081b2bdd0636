import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../components/PagedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { SkillGrid, useSkillColumnCount } from '../features/skills/SkillGrid';
import { SkillGridSkeleton } from '../features/skills/SkillSkeletons';
import { splitIntoChunks } from '../lib/collections';
import { replaceQueryData } from '../lib/queryState';
import { searchSkills } from '../lib/skillSearch';
import { useSkills } from '../state/skills';

const SINGLE_PAGE_STATE = { hasNextPage: false, nextPageError: null, loadNextPage: () => {} };

export function SkillSearchScreen(): ReactNode {
  const { t } = useTranslation(['common', 'skills']);
  const navigation = useNavigation();
  const curriculum = useSkills();
  const columnCount = useSkillColumnCount();
  const [searchText, setSearchText] = useState('');
  // Not deferred: FlashList updates its layouts during render, so it throws in a concurrent one.
  const results = useMemo(
    () => curriculum.data && searchSkills(curriculum.data, searchText),
    [curriculum.data, searchText],
  );

  return (
    <ScreenFrame>
      <PagedList
        query={{ ...replaceQueryData(curriculum, results), ...SINGLE_PAGE_STATE }}
        rows={splitIntoChunks(results ?? [], columnCount)}
        keyExtractor={(row) => row.map((skill) => skill.id).join()}
        renderRow={(row) => (
          <SkillGrid
            isApparatusShown
            skills={row}
            onOpenSkill={(skillId) => navigation.navigate('SkillDetail', { skillId })}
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
        skeleton={<SkillGridSkeleton />}
      />
    </ScreenFrame>
  );
}
