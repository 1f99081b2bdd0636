import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { MAX_ADVICE_LENGTH } from '../../api/limits';
import { RatingScale } from '../../components/RatingScale';
import { TextField } from '../../components/TextField';

import { PhraseList } from './PhraseList';
import type { EvaluationEditor } from './useEvaluationEditor';

export function RatingField({ editor }: { editor: EvaluationEditor }): ReactNode {
  const { t } = useTranslation('evaluations');
  return (
    <RatingScale
      accessibilityLabel={t('rating')}
      minLabel={t('ratingMin')}
      maxLabel={t('ratingMax')}
      value={editor.draft.rating}
      onSelect={(rating) => editor.updateDraft({ rating })}
    />
  );
}

interface AdviceFieldsProps {
  editor: EvaluationEditor;
  skill: SkillResponse | undefined;
}

export function AdviceFields({ editor, skill }: AdviceFieldsProps): ReactNode {
  const { draft, updateDraft } = editor;
  const { t } = useTranslation('evaluations');
  const changeAdvice = (advice: string): void => updateDraft({ advice });
  const phrases = <PhraseList skill={skill} advice={draft.advice} onChangeAdvice={changeAdvice} />;
  // A correction starts from the existing text, so its field comes first.
  return (
    <>
      {!editor.isCorrection && phrases}
      <TextField
        multiline
        label={t('advice')}
        placeholder={t('advicePlaceholder')}
        maxLength={MAX_ADVICE_LENGTH}
        value={draft.advice}
        onChangeText={changeAdvice}
      />
      {editor.isCorrection && phrases}
    </>
  );
}
