import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme/tokens';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingScaleProps {
  accessibilityLabel: string;
  minLabel: string;
  maxLabel: string;
  value: number | null;
  onSelect: (rating: number) => void;
}

export function RatingScale(props: RatingScaleProps): ReactNode {
  const { accessibilityLabel, minLabel, maxLabel, value, onSelect } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row gap="xs" role="radiogroup" aria-label={accessibilityLabel}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('ratingOutOfFive', { rating })}
            aria-checked={rating === value}
            accessibilityHint={accessibilityLabel}
            onPress={() => onSelect(rating)}
            style={[styles.option, rating === value && styles.selectedOption]}
          >
            <Text
              variant="number"
              color={rating === value ? colors.background : colors.textPrimary}
            >
              {rating}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption" tone="secondary">
          {minLabel}
        </Text>
        <Text variant="caption" tone="secondary" align="right">
          {maxLabel}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.containerHigh,
  },
  selectedOption: { backgroundColor: colors.primary },
});
