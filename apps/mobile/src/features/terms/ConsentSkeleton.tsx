import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonBlock, SkeletonFrame } from '../../components/SkeletonBlocks';
import { sizes } from '../../theme/tokens';

export function ConsentSkeleton({ onSignOut }: { onSignOut: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      maxWidth={sizes.readingWidth}
      footer={<Button variant="plain" label={t('signOut')} onPress={onSignOut} />}
    >
      <SkeletonFrame grow>
        <SkeletonBlock shape="heading" />
        <SkeletonBlock shape="title" />
        <SkeletonBlock shape="page" />
      </SkeletonFrame>
    </ScrollScreen>
  );
}
