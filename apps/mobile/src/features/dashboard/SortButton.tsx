import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { RadioRow } from '../../components/RadioRow';
import { Stack } from '../../components/Stack';

import { SORT_ORDERS, type SortOrder } from './learnerOrder';

interface SortButtonProps {
  value: SortOrder;
  onSelect: (order: SortOrder) => void;
}

export function SortButton({ value, onSelect }: SortButtonProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const sheetRef = useRef<BottomSheetHandle>(null);

  function selectOrder(order: SortOrder): void {
    onSelect(order);
    sheetRef.current?.close();
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('sortTitle')}
        onPress={() => sheetRef.current?.open()}
      />
      <BottomSheet ref={sheetRef} title={t('sortTitle')}>
        <Stack gap="none" role="radiogroup" aria-label={t('sortTitle')}>
          {SORT_ORDERS.map((order) => (
            <RadioRow
              key={order}
              title={t(`sortOrder.${order}`)}
              isChecked={order === value}
              onPress={() => selectOrder(order)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
