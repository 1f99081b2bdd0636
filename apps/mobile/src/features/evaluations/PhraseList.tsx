import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { ChipScroller } from '../../components/ChipScroller';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { togglePhrase } from './evaluationDraft';
import type { EvaluationEditor } from './useEvaluationEditor';

const MAX_BAR_OPTION_WIDTH = 290;
/** Leaves the edge of the next option visible, which shows that the bar scrolls. */
const MAX_BAR_OPTION_WINDOW_RATIO = 0.85;

interface PhrasesProps {
  skill: SkillResponse | undefined;
  editor: EvaluationEditor;
}

interface PhraseOptionsProps extends PhrasesProps {
  maxLineCount?: number;
  optionStyle?: ViewStyle;
}

/** The skill's key points and corrections, which write the advice without the keyboard. */
function PhraseOptions(props: PhraseOptionsProps): ReactNode {
  const { skill, editor, maxLineCount, optionStyle } = props;
  const { advice } = editor.draft;
  const { t } = useTranslation('evaluations');
  const phrases = new Set([
    ...(skill?.keyPoints ?? []),
    ...(skill?.commonMistakes.map(({ correction }) => correction) ?? []),
    ...t('generalPhrases', { returnObjects: true }),
  ]);
  return [...phrases].map((phrase) => {
    const isUsed = advice.includes(phrase);
    return (
      <Touchable
        key={phrase}
        role="checkbox"
        aria-label={phrase}
        aria-checked={isUsed}
        onPress={() => editor.updateDraft({ advice: togglePhrase(advice, phrase) })}
        style={[styles.option, optionStyle, isUsed && styles.usedOption]}
      >
        <Icon
          name={isUsed ? 'checkmark' : 'add'}
          size={18}
          color={isUsed ? colors.background : colors.primaryLight}
        />
        <Text
          variant="label"
          numberOfLines={maxLineCount}
          color={isUsed ? colors.background : colors.textPrimary}
        >
          {phrase}
        </Text>
      </Touchable>
    );
  });
}

export function PhraseList(props: PhrasesProps): ReactNode {
  const { t } = useTranslation('evaluations');
  return (
    <Stack gap="sm" role="group" aria-label={t('phrases')}>
      <Text variant="overline" tone="secondary" aria-hidden>
        {t('phrases')}
      </Text>
      <PhraseOptions {...props} />
    </Stack>
  );
}

/** The phrases in one horizontally scrolling row, for a screen's footer. */
export function PhraseBar(props: PhrasesProps): ReactNode {
  const { t } = useTranslation('evaluations');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(MAX_BAR_OPTION_WIDTH, windowWidth * MAX_BAR_OPTION_WINDOW_RATIO);
  return (
    <ChipScroller role="group" aria-label={t('phrases')}>
      <PhraseOptions {...props} maxLineCount={Math.round(2 * fontScale)} optionStyle={{ width }} />
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  option: {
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
  usedOption: { borderColor: colors.inverse, backgroundColor: colors.inverse },
});
