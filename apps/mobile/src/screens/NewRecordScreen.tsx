import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionOffer } from '../features/condition/ConditionOffer';
import { RecordEditor } from '../features/editor/RecordEditor';
import { createDraft, findResumableDraft } from '../features/editor/draft';
import { useAccount } from '../state/account';
import type { RecordDraft } from '../state/drafts';
import { useSkills } from '../state/skills';

import { StackLoadingScreen } from './StackLoadingScreen';

export function NewRecordScreen({ route }: StaticScreenProps<{ skillId?: string }>): ReactNode {
  const { skillId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const curriculum = useSkills();

  function createInitialDraft(): RecordDraft {
    const storedDrafts = Object.values(drafts.getState().draftsByRecordId);
    const skill = curriculum.data?.find(({ id }) => id === skillId);
    return findResumableDraft(storedDrafts, skillId) ?? createDraft(skill);
  }

  if (!curriculum.data) return <StackLoadingScreen title={t('newRecord')} query={curriculum} />;
  return (
    <>
      <RecordEditor
        title={t('newRecord')}
        createInitialDraft={createInitialDraft}
        onSaved={() => navigation.navigate('Tabs', { screen: 'Records' }, { pop: true })}
        onDiscarded={navigation.goBack}
      />
      <ConditionOffer />
    </>
  );
}
