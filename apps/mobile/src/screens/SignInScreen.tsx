import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Columns } from '../components/Columns';
import { Illustration } from '../components/Illustration';
import { ScrollScreen } from '../components/ScrollScreen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { SignInForm } from '../features/auth/SignInForm';
import { useLayout } from '../lib/useLayout';
import { breakpoints, sizes } from '../theme/tokens';

/** In a shorter window, the illustration would push the Sign in button out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { isExtraWide } = useLayout();
  const { height } = useWindowDimensions();
  return (
    <ScrollScreen isCentred maxWidth={isExtraWide ? breakpoints.extraWide : sizes.formWidth}>
      <Columns
        isSideBySide={isExtraWide}
        startRatio={1.4}
        start={
          <Stack gap="xl">
            {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration name="cartwheel" />}
            <Stack gap="none">
              <Text variant="overline" tone="secondary">
                {t('tagline')}
              </Text>
              <Text variant="largeNumber" role="heading">
                {t('appName')}
              </Text>
            </Stack>
          </Stack>
        }
        end={<SignInForm />}
      />
    </ScrollScreen>
  );
}
