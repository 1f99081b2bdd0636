import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { Columns } from '../components/Columns';
import { Illustration } from '../components/Illustration';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { Text } from '../components/Text';
import { sizes } from '../theme/tokens';

function SectionCard({ section }: { section: 'review' | 'curriculum' | 'name' }): ReactNode {
  const { t } = useTranslation('about');
  return (
    <Card
      gap="sm"
      variant={section === 'review' ? 'inverse' : 'container'}
      overline={t(`${section}.heading`)}
    >
      <Text>{t(`${section}.body`)}</Text>
    </Card>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('about');
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen>
      <StackHeader overline={version && t('version', { version })} title={t('title')} />
      <Columns
        start={
          <Card>
            <Illustration name="cartwheel" maxWidth={sizes.formWidth} />
          </Card>
        }
        end={
          <>
            <SectionCard section="review" />
            <SectionCard section="curriculum" />
            <SectionCard section="name" />
          </>
        }
      />
    </ScrollScreen>
  );
}
