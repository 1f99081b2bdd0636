import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface CompactHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
  /** The pane is beside a list, so it has no back button. */
  isEmbedded?: boolean;
}

/** A header of bounded height that stays above a scrolling pane. */
export function CompactHeader(props: CompactHeaderProps): ReactNode {
  const { title, overline, actions, isEmbedded } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {!isEmbedded && (
        <IconButton icon="chevron-back" label={t('back')} onPress={navigation.goBack} />
      )}
      <Stack grow gap="none">
        {overline !== undefined && (
          <Text variant="overline" tone="secondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text variant="compactTitle" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
