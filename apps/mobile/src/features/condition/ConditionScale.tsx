import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_CONDITION_NOTE_LENGTH } from '../../api/limits';
import { RatingScale } from '../../components/RatingScale';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';

import type { ScaleAnswer, ScaleName } from './conditionAnswers';

interface ConditionScaleProps {
  name: ScaleName;
  answer: ScaleAnswer;
  onChange: (answer: ScaleAnswer) => void;
}

export function ConditionScale({ name, answer, onChange }: ConditionScaleProps): ReactNode {
  const { t } = useTranslation('condition');
  const [hasAddedNote, setHasAddedNote] = useState(false);
  const scale = t(`${name}.name`);

  function addNote(): void {
    setHasAddedNote(true);
    onChange({ ...answer, note: '' });
  }

  return (
    <Stack gap="md">
      <Row wrap gap="none" justify="space-between" style={styles.heading}>
        <Text variant="bodyStrong">{scale}</Text>
        {answer.note === null && (
          <Touchable
            aria-label={t('addNoteLabel', { scale })}
            onPress={addNote}
            style={styles.link}
          >
            <Text variant="label">{t('addNote')}</Text>
          </Touchable>
        )}
      </Row>
      <RatingScale
        accessibilityLabel={scale}
        minLabel={t(`${name}.min`)}
        maxLabel={t(`${name}.max`)}
        value={answer.rating}
        onSelect={(rating) => onChange({ ...answer, rating })}
      />
      {answer.note !== null && (
        <TextField
          isLabelHidden
          autoFocus={hasAddedNote}
          label={t('noteLabel', { scale })}
          placeholder={t(`${name}.placeholder`)}
          returnKeyType="done"
          maxLength={MAX_CONDITION_NOTE_LENGTH}
          value={answer.note}
          onChangeText={(note) => onChange({ ...answer, note })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The touch target of the link extends into the gaps around the heading.
  heading: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
});
