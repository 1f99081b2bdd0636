import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useTodayCondition } from '../../state/conditions/useTodayCondition';

import { ConditionScale } from './ConditionScale';
import { isSeverePain, PainWarning } from './PainWarning';
import {
  buildLog,
  type ConditionAnswers,
  createAnswers,
  hasOverlongNote,
  SCALE_NAMES,
} from './conditionAnswers';

interface ConditionSheetProps {
  ref: RefObject<BottomSheetHandle | null>;
  /** The app opened the sheet before a record, so its buttons are Skip and Continue. */
  isOffer?: boolean;
  onClose?: () => void;
}

export function ConditionSheet({ ref, isOffer, onClose }: ConditionSheetProps): ReactNode {
  const { t } = useTranslation('condition');
  const { log: savedLog, saveLog } = useTodayCondition();
  const [editedAnswers, setEditedAnswers] = useState<ConditionAnswers>();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const answers = editedAnswers ?? createAnswers(savedLog);
  const log = buildLog(answers);
  const closeSheet = (): void => ref.current?.close();
  const save = useMutation({
    mutationFn: saveLog,
    onSuccess() {
      setEditedAnswers(undefined);
      closeSheet();
    },
  });

  function submitAnswers(): void {
    setHasTriedToSave(true);
    if (log && !hasOverlongNote(answers)) save.mutate(log);
  }

  return (
    <BottomSheet
      ref={ref}
      overline={t('overline')}
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          {isSeverePain(answers.pain.rating) && <PainWarning />}
          {savedLog && log && log.pain < savedLog.pain && (
            <Notice
              tone="info"
              icon="information-circle-outline"
              message={t('higherPainKept', { pain: savedLog.pain })}
            />
          )}
          <FieldError message={hasTriedToSave && !log ? t('ratingMissing') : undefined} />
          <ErrorNotice error={save.error} />
          <Row wrap>
            {isOffer && <Button variant="secondary" label={t('skip')} onPress={closeSheet} />}
            <Button grow label={t(isOffer ? 'continue' : 'save')} onPress={submitAnswers} />
          </Row>
        </>
      }
    >
      {SCALE_NAMES.map((name) => (
        <ConditionScale
          key={name}
          name={name}
          answer={answers[name]}
          onChange={(answer) => setEditedAnswers({ ...answers, [name]: answer })}
        />
      ))}
    </BottomSheet>
  );
}
