import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hideRecord, unhideRecord } from '../../api/generated/endpoints';
import type { RecordResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useAccount } from '../../state/account';
import { REVIEW_QUEUE_KEY } from '../../state/instructor/queryKeys';
import { useProfile } from '../../state/profile';
import { RECORD_DETAIL_KEY } from '../../state/records/recordCache';

interface RecordModerationProps {
  record: RecordResponse;
  /** For a parent whose `record` is not refetched. */
  onChange?: (isHidden: boolean) => void;
}

/** Says that a record is hidden from its group, and lets an instructor change that. */
export function RecordModeration({ record, onChange }: RecordModerationProps): ReactNode {
  const { id, isHidden, groupIds } = record;
  const { t } = useTranslation('evaluations');
  const { api, queryClient } = useAccount();
  const isInstructor = useProfile().role !== 'learner';
  const toggle = useMutation({
    mutationFn: () => (isHidden ? unhideRecord(id, api) : hideRecord(id, api)),
    onSuccess() {
      onChange?.(!isHidden);
      void queryClient.invalidateQueries({ queryKey: REVIEW_QUEUE_KEY });
      return queryClient.invalidateQueries({ queryKey: [...RECORD_DETAIL_KEY, id] });
    },
    meta: { invalidates: ['feed'] },
  });
  return (
    <>
      {isHidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message={t(isInstructor ? 'hiddenMessage' : 'ownHiddenMessage')}
        />
      )}
      {isInstructor && (isHidden || groupIds.length > 0) && (
        <Row>
          <Button
            isCompact
            variant="container"
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={t(isHidden ? 'unhide' : 'hide')}
            isLoading={toggle.isPending}
            onPress={toggle.mutate}
          />
        </Row>
      )}
      <ErrorNotice error={toggle.error} />
    </>
  );
}
