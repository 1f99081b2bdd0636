import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../lib/useLayout';
import { colors, radii, spacing } from '../../theme/tokens';

import type { ShuffledQuestion } from './shuffleOptions';

interface QuestionCardProps {
  question: ShuffledQuestion;
  progressText: string;
  illustration: ReactNode;
  answerIndex: number | undefined;
  onAnswer: (answerIndex: number) => void;
}

export function QuestionCard(props: QuestionCardProps): ReactNode {
  const { question, progressText, illustration, answerIndex, onAnswer } = props;
  const { isWideLandscape, isShort } = useLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(question.prompt), [question]);
  return (
    <>
      <Columns
        isSideBySide={isWideLandscape}
        start={
          <>
            <Card variant="inverse" gap="sm" overline={progressText}>
              <Text variant="cardTitle" role="heading">
                {question.prompt}
              </Text>
            </Card>
            {isWideLandscape && !isShort && <Card>{illustration}</Card>}
          </>
        }
        end={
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
                    color={isSelected ? colors.primary : colors.textSecondary}
                  />
                  <Text grow variant={isSelected ? 'bodyStrong' : 'body'}>
                    {text}
                  </Text>
                </Touchable>
              );
            })}
          </Stack>
        }
      />
      {!isWideLandscape && !isShort && (
        <Stack justify="center" style={styles.illustration}>
          {illustration}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.container,
  },
  // Not a red fill, which would read as a wrong answer.
  selectedOption: { backgroundColor: colors.containerHighest },
});
