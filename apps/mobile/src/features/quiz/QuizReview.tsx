import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GradedQuestion, QuizResult } from '../../api/generated/endpoints.schemas';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { GridRow } from '../../components/GridRow';
import { IconText } from '../../components/IconText';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { splitIntoChunks } from '../../lib/collections';
import { useLayout } from '../../lib/useLayout';
import { useProfile } from '../../state/profile';

function ScoreCard({ result }: { result: QuizResult }): ReactNode {
  const { score, total, isPassed, pointsEarned } = result;
  const { t } = useTranslation('quiz');
  const isLearner = useProfile().role === 'learner';
  const passedKey = score === total ? 'perfect' : 'passed';
  const noPointsKey = isPassed ? 'alreadyEarned' : 'notEarned';
  return (
    <Card variant="inverse" gap="none" overline={t('yourScore')}>
      <Text variant="largeNumber" role="heading" aria-label={t('score', { score, total })}>
        {score}
        <Text variant="compactTitle" tone="secondary">{` /${total}`}</Text>
      </Text>
      <Text variant="cardTitle">{t(isPassed ? passedKey : 'failed')}</Text>
      {isLearner && (
        <Text>
          {pointsEarned > 0 ? t('pointsEarned', { count: pointsEarned }) : t(noPointsKey)}
        </Text>
      )}
    </Card>
  );
}

function AnswerCard({ question, number }: { question: GradedQuestion; number: number }): ReactNode {
  const { prompt, options, answerIndex, correctIndex, reason } = question;
  const { t } = useTranslation('quiz');
  const isCorrect = answerIndex === correctIndex;
  return (
    <Card gap="sm" style={styles.answerCard}>
      <Row wrap justify="space-between">
        <Text variant="overline" tone="secondary">
          {t('questionNumber', { number })}
        </Text>
        <Badge
          tone={isCorrect ? 'success' : 'warning'}
          label={t(isCorrect ? 'correct' : 'incorrect')}
        />
      </Row>
      <Text variant="bodyStrong">{prompt}</Text>
      {!isCorrect && (
        <IconText
          icon="close-circle"
          tone="warning"
          text={t('yourAnswer', { answer: options[answerIndex] ?? '' })}
        />
      )}
      <IconText
        icon="checkmark-circle"
        tone="success"
        text={t('correctAnswer', { answer: options[correctIndex] ?? '' })}
      />
      <Text tone="secondary">{reason}</Text>
    </Card>
  );
}

export function QuizReview({ result }: { result: QuizResult }): ReactNode {
  const { t } = useTranslation('quiz');
  const columnCount = useLayout().isWideLandscape ? 2 : 1;
  const answerCards = result.questions.map((question, index) => (
    <AnswerCard key={index} question={question} number={index + 1} />
  ));
  return (
    <>
      <ScoreCard result={result} />
      <SectionHeading title={t('review')} />
      {splitIntoChunks(answerCards, columnCount).map((rowCards, rowIndex) => (
        <GridRow key={rowIndex} columnCount={columnCount}>
          {rowCards}
        </GridRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  answerCard: { flexGrow: 1 },
});
