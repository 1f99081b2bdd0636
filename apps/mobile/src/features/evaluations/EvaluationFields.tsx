import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ADVICE_LENGTH } from '../../api/limits';
import { FieldError } from '../../components/FieldError';
import { RatingScale } from '../../components/RatingScale';
import { TextField } from '../../components/TextField';
import { countCharacters } from '../../lib/text';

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

/** Why the draft was not saved. For the footer, because the invalid field may be off screen. */
export function ValidationMessage({ editor }: { editor: EvaluationEditor }): ReactNode {
  const { t } = useTranslation('evaluations');
  const { draft, validationError } = editor;
  const excessCount = countCharacters(draft.advice) - MAX_ADVICE_LENGTH;
  return (
    <FieldError
      message={validationError && t(`validation.${validationError}`, { count: excessCount })}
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
  // The field's own length error would repeat `ValidationMessage`.
  const maxLength = editor.validationError === 'adviceTooLong' ? undefined : MAX_ADVICE_LENGTH;
  // A correction starts from the existing text, so its field comes first.
  return (
    <>
      {!editor.isCorrection && phrases}
      <TextField
        multiline
        label={t('advice')}
        placeholder={t('advicePlaceholder')}
        maxLength={maxLength}
        value={draft.advice}
        onChangeText={(advice) => updateDraft({ advice })}
      />
      {editor.isCorrection && phrases}
    </>
  );
}
