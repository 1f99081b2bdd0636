import { type ReactNode, useEffect, useRef, useState } from 'react';

import type { BottomSheetHandle } from '../../components/BottomSheet';
import { getToday } from '../../lib/dates';
import { useAccount } from '../../state/account';
import { useTodayCondition } from '../../state/conditions/useTodayCondition';
import { useOwnRecords } from '../../state/records/useOwnRecords';

import { ConditionSheet } from './ConditionSheet';
import { loadLastOfferDate, saveLastOfferDate } from './offerStorage';

/** Opens the condition check on mount, unless today has a log, a record or a skipped check. */
export function ConditionOffer(): ReactNode {
  const { userId } = useAccount();
  const { log } = useTodayCondition();
  const { data: records = [] } = useOwnRecords();
  const [isDue] = useState(() => !log && records[0]?.localDate !== getToday());
  const sheetRef = useRef<BottomSheetHandle>(null);

  useEffect(() => {
    if (!isDue) return;
    void loadLastOfferDate(userId).then((lastOfferDate) => {
      if (lastOfferDate !== getToday()) sheetRef.current?.open();
    });
  }, [isDue, userId]);

  return (
    <ConditionSheet
      isOffer
      ref={sheetRef}
      onClose={() => void saveLastOfferDate(userId, getToday())}
    />
  );
}
