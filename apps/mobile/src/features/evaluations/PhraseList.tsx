import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { togglePhrase } from './evaluationDraft';

interface PhraseListProps {
  skill: SkillResponse | undefined;
  advice: string;
  onChangeAdvice: (advice: string) => void;
}

/** The skill's key points and corrections, which write the advice without the keyboard. */
export function PhraseList({ skill, advice, onChangeAdvice }: PhraseListProps): ReactNode {
  const { t } = useTranslation('evaluations');
  const phrases = new Set([
    ...(skill?.keyPoints ?? []),
    ...(skill?.commonMistakes.map(({ correction }) => correction) ?? []),
    ...t('generalPhrases', { returnObjects: true }),
  ]);
  return (
    <Stack gap="sm" role="group" aria-label={t('phrases')}>
      <Text variant="overline" tone="secondary" aria-hidden>
        {t('phrases')}
      </Text>
      {[...phrases].map((phrase) => {
        const isUsed = advice.includes(phrase);
        return (
          <Touchable
            key={phrase}
            role="checkbox"
            aria-label={phrase}
            aria-checked={isUsed}
            onPress={() => onChangeAdvice(togglePhrase(advice, phrase))}
            style={[styles.phrase, isUsed && styles.usedPhrase]}
          >
            <Icon
              name={isUsed ? 'checkmark' : 'add'}
              size={18}
              color={isUsed ? colors.background : colors.primaryLight}
            />
            <Text grow variant="label" color={isUsed ? colors.background : colors.textPrimary}>
              {phrase}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  phrase: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  usedPhrase: { borderColor: colors.inverse, backgroundColor: colors.inverse },
});
