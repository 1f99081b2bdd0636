import moment from 'moment';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { subscribeToClock } from '../../lib/useToday';
import { useProfile } from '../../state/profile';

const MIN_WIDTH_FOR_AVATAR = 360;

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = moment().hour();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ actions }: { actions: ReactNode }): ReactNode {
  const { t } = useTranslation('home');
  const { displayName } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const dayPeriod = useSyncExternalStore(subscribeToClock, getDayPeriod);
  return (
    <Row>
      {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={displayName} />}
      <Stack grow gap="none">
        <Text variant="caption" tone="secondary">
          {t(`greeting.${dayPeriod}`)}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1}>
          {displayName}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}
