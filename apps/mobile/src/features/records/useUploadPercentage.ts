import { useStore } from 'zustand';

import { useAccount } from '../../state/account';
import type { LocalRecord } from '../../state/records/localRecord';

/** Undefined unless the clips of `record` are being uploaded. */
export function useUploadPercentage(record: LocalRecord): number | undefined {
  return useStore(useAccount().syncQueue, ({ activeUpload }) =>
    activeUpload?.itemId === record.id ? Math.floor(activeUpload.fraction * 100) : undefined,
  );
}
