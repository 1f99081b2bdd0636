import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { BottomSheetHandle } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/Thumbnail';
import { useTodayCondition } from '../../state/conditions/useTodayCondition';

import { ConditionSheet } from './ConditionSheet';

/** Shows today's condition log and opens the check. */
export function ConditionRow(): ReactNode {
  const { t } = useTranslation(['condition', 'common']);
  const { log, syncState, saveLog } = useTodayCondition();
  const sheetRef = useRef<BottomSheetHandle>(null);
  return (
    <>
      <ListRow
        title={t('rowTitle')}
        subtitle={log ? t('summary', { ...log }) : t('rowHint')}
        leading={<Thumbnail icon="pulse" />}
        badge={syncState === 'pending' && <Badge tone="info" label={t('pending')} />}
        trailing={syncState !== 'pending' && <Icon name="chevron-forward" size={18} />}
        onPress={() => sheetRef.current?.open()}
      />
      {log && syncState === 'failed' && (
        <Notice tone="error" icon="alert-circle" message={t('sendFailed')}>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => void saveLog(log)}
          />
        </Notice>
      )}
      <ConditionSheet ref={sheetRef} />
    </>
  );
}
