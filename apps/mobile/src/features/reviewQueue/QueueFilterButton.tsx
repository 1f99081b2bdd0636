import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';

import { PERIODS } from './queueFilters';
import type { ReviewQueue } from './useReviewQueue';

export function QueueFilterButton({ queue }: { queue: ReviewQueue }): ReactNode {
  const { filters, changeFilters } = queue;
  const { t } = useTranslation('reviewQueue');
  const sheetRef = useRef<BottomSheetHandle>(null);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('filterTitle')}
        onPress={() => sheetRef.current?.open()}
      />
      <BottomSheet
        ref={sheetRef}
        title={t('filterTitle')}
        footer={<Button label={t('applyFilters')} onPress={() => sheetRef.current?.close()} />}
      >
        <ChipGroup
          label={t('periodLabel')}
          options={PERIODS}
          value={filters.period}
          getOptionLabel={(period) => t(`period.${period}`)}
          onSelect={(period) => changeFilters({ ...filters, period })}
        />
        <Checkbox
          label={t('latestOnly')}
          isChecked={filters.isLatestOnly}
          onChange={(isLatestOnly) => changeFilters({ ...filters, isLatestOnly })}
        />
      </BottomSheet>
    </>
  );
}
