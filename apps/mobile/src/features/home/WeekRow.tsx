import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, controlColors, radii } from '../../theme/tokens';

import { listWeekDates } from './practiceCalendar';

export function WeekRow({
  practiceDates,
  today,
}: {
  practiceDates: Set<string>;
  today: string;
}): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Row gap="xs" align="stretch">
      {listWeekDates(today).map((date) => {
        const hasRecord = practiceDates.has(date);
        const weekday = moment(date).format('dddd');
        const { background, foreground } = controlColors[hasRecord ? 'dark' : 'primaryLight'];
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(hasRecord ? 'dayWithRecord' : 'dayWithoutRecord', { weekday })}
            style={[styles.day, date === today && styles.today, { backgroundColor: background }]}
          >
            <Text variant="smallNumber" color={foreground}>
              {weekday.charAt(0)}
            </Text>
            {hasRecord && <Icon name="checkmark" size={12} color={foreground} />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  today: { borderWidth: 2, borderColor: colors.inverse },
});
