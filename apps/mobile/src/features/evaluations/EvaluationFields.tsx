import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ADVICE_LENGTH } from '../../api/limits';
import { RatingScale } from '../../components/RatingScale';
import { TextField } from '../../components/TextField';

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
  phrases: ReactNode;
}

export function AdviceFields({ editor, phrases }: AdviceFieldsProps): ReactNode {
  const { draft, updateDraft } = editor;
  const { t } = useTranslation('evaluations');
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
        onChangeText={(advice) => updateDraft({ advice })}
      />
      {editor.isCorrection && phrases}
    </>
  );
}
