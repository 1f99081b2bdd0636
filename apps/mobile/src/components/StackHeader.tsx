import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../lib/useLayout';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { TitleHeader, type TitleHeaderProps } from './TitleHeader';

interface StackHeaderProps extends Omit<TitleHeaderProps, 'variant'> {
  /** An editor has a close button, with its title beside it. */
  isEditor?: boolean;
}

/** The header of a screen that is pushed on the stack. */
export function StackHeader({ title, overline, actions, isEditor }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTitleInline = useLayout().isWide || isEditor;
  const titleHeader = <TitleHeader variant="stackTitle" title={title} overline={overline} />;
  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          icon={isEditor ? 'close' : 'chevron-back'}
          label={t(isEditor ? 'close' : 'back')}
          onPress={navigation.goBack}
        />
        <Stack grow>{isTitleInline && titleHeader}</Stack>
        {actions}
      </Row>
      {!isTitleInline && titleHeader}
    </Stack>
  );
}
