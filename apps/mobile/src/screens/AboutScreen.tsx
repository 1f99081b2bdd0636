import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { Illustration } from '../components/Illustration';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { Text } from '../components/Text';
import { sizes } from '../theme/tokens';

const SECTIONS = ['review', 'curriculum', 'name'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('about');
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen maxWidth={sizes.readingWidth}>
      <StackHeader overline={version && t('version', { version })} title={t('title')} />
      <Illustration name="cartwheel" maxWidth={sizes.formWidth} />
      {SECTIONS.map((section) => (
        <Card
          key={section}
          gap="sm"
          variant={section === 'review' ? 'inverse' : 'container'}
          overline={t(`${section}.heading`)}
        >
          <Text>{t(`${section}.body`)}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
