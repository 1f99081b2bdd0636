import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

import type { ShuffledQuestion } from './shuffleOptions';

interface QuestionCardProps {
  question: ShuffledQuestion;
  progressText: string;
  answerIndex: number | undefined;
  onAnswer: (answerIndex: number) => void;
}

export function QuestionCard(props: QuestionCardProps): ReactNode {
  const { question, progressText, answerIndex, onAnswer } = props;
  useEffect(() => AccessibilityInfo.announceForAccessibility(question.prompt), [question]);
  return (
    <>
      <Card variant="inverse" gap="sm" overline={progressText}>
        <Text variant="cardTitle" role="heading">
          {question.prompt}
        </Text>
      </Card>
      <Stack gap="sm" role="radiogroup" aria-label={question.prompt}>
        {question.options.map(({ text, index }) => {
          const isSelected = index === answerIndex;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={text}
              aria-checked={isSelected}
              onPress={() => onAnswer(index)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                size={26}
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? colors.textPrimary : colors.textSecondary}
              />
              <Text grow variant={isSelected ? 'bodyStrong' : 'body'}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.container,
    backgroundColor: colors.container,
  },
  // Not red, which would read as a wrong answer.
  selectedOption: { borderColor: colors.textPrimary, backgroundColor: colors.containerHighest },
});
