import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useBottomPadding } from '../../components/ScreenFrame';
import { SecondaryAction } from '../../components/SecondaryAction';
import { Row, Stack } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { useCreateAchievements } from '../../state/instructor/achievements';
import { sizes, spacing } from '../../theme/tokens';

import type { CellSelection } from './selection';

/** Marks the selected cells as achieved. Renders nothing while none is selected. */
export function SelectionBar({ selection }: { selection: CellSelection }): ReactNode {
  const { t } = useTranslation('progressGrid');
  const showToast = useToast();
  const bottomPadding = useBottomPadding();
  const creation = useCreateAchievements();
  const { cellsByKey, deselectCells } = useStore(selection);
  const cells = [...cellsByKey.values()];

  function clearSelection(): void {
    deselectCells(cells);
    creation.reset();
  }

  function handleSuccess(): void {
    deselectCells(cells);
    showToast(t('marked', { count: cells.length }));
  }

  if (cells.length === 0) return null;
  return (
    <Stack style={[styles.bar, { paddingBottom: bottomPadding - spacing.md }]}>
      <ErrorNotice error={creation.error} />
      <Row gap="sm">
        <SecondaryAction icon="close" label={t('clear')} onPress={clearSelection} />
        <Button
          grow
          label={t('markAchieved', { count: cells.length })}
          isLoading={creation.isPending}
          onPress={() => creation.mutate(cells, { onSuccess: handleSuccess })}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'flex-end',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
