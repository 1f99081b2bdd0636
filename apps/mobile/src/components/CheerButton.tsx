import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../lib/text';

import { Button } from './Button';

interface CheerButtonProps {
  count: number;
  isCheered: boolean;
  /** Keeps `count` for screen readers only. */
  isCountHidden?: boolean;
  onPress: () => void;
}

export function CheerButton(props: CheerButtonProps): ReactNode {
  const { count, isCheered, isCountHidden, onPress } = props;
  const countLabel = count > 0 && !isCountHidden && String(count);
  const { t } = useTranslation('comments');
  const stateLabel = t(isCheered ? 'cheered' : 'cheer');
  return (
    <Button
      isCompact
      variant={isCheered ? 'primary' : 'secondary'}
      icon={isCheered ? 'heart' : 'heart-outline'}
      label={joinCaption(stateLabel, countLabel)}
      accessibilityLabel={joinCaption(stateLabel, t('cheerCount', { count }))}
      onPress={onPress}
    />
  );
}
