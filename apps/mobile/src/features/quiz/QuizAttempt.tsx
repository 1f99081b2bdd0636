import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { ProgressMeter } from '../../components/ProgressMeter';
import { ScrollPane } from '../../components/ScrollScreen';
import { Row } from '../../components/Stack';
import { useLayout } from '../../lib/useLayout';

import { QuestionCard } from './QuestionCard';
import { QuizReview } from './QuizReview';
import { useSubmitAttempt } from './queries';
import { shuffleOptions } from './shuffleOptions';

interface QuizAttemptProps {
  quiz: QuizResponse;
  header: ReactNode;
  illustration: ReactNode;
  onRestart: () => void;
  onDone: () => void;
}

/** One pass through a quiz: its questions, one at a time, and then the result. */
export function QuizAttempt(props: QuizAttemptProps): ReactNode {
  const { quiz, header, illustration, onRestart, onDone } = props;
  const { t } = useTranslation('quiz');
  const { isLargeText } = useLayout();
  const [attemptId] = useState(randomUUID);
  const [questions] = useState(() => quiz.questions.map(shuffleOptions));
  const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const submit = useSubmitAttempt(quiz.skillId);

  if (submit.data) {
    return (
      <ScrollPane
        key="result"
        footer={
          <Row wrap>
            <Button
              grow={isLargeText}
              variant="secondary"
              label={t('restart')}
              onPress={onRestart}
            />
            <Button grow label={t('done')} onPress={onDone} />
          </Row>
        }
      >
        {header}
        <QuizReview result={submit.data} />
      </ScrollPane>
    );
  }

  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  const progressText = t('progress', { number: questionIndex + 1, total: questions.length });

  function selectAnswer(answerIndex: number): void {
    const updatedIndexes = [...answerIndexes];
    updatedIndexes[questionIndex] = answerIndex;
    setAnswerIndexes(updatedIndexes);
  }

  function confirmAnswer(): void {
    if (isLastQuestion) submit.mutate({ id: attemptId, answerIndexes });
    else setQuestionIndex(questionIndex + 1);
  }

  return (
    // The key scrolls each question to its top.
    <ScrollPane
      key={questionIndex}
      footer={
        <>
          <ErrorNotice error={submit.error} />
          <Row wrap>
            {questionIndex > 0 && (
              <Button
                grow={isLargeText}
                variant="secondary"
                label={t('previous')}
                disabled={submit.isPending}
                onPress={() => setQuestionIndex(questionIndex - 1)}
              />
            )}
            <Button
              grow
              label={t(isLastQuestion ? 'submit' : 'next')}
              disabled={answerIndexes[questionIndex] === undefined}
              isLoading={submit.isPending}
              onPress={confirmAnswer}
            />
          </Row>
        </>
      }
    >
      {header}
      <ProgressMeter
        accessibilityLabel={progressText}
        value={questionIndex + 1}
        max={questions.length}
      />
      {question && (
        <QuestionCard
          question={question}
          progressText={progressText}
          illustration={illustration}
          answerIndex={answerIndexes[questionIndex]}
          onAnswer={selectAnswer}
        />
      )}
      <LeaveConfirmation
        hasUnsavedInput={answerIndexes.length > 0}
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leaveConfirm')}
      />
    </ScrollPane>
  );
}
