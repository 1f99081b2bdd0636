import { skipToken, useQuery } from '@tanstack/react-query';

import type { GroupSummary } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../account';
import { useProfile } from '../profile';

const SELECTED_GROUP_ID_KEY = ['groups', 'selectedId'] as const;

interface GroupSelection {
  groups: GroupSummary[];
  /** Undefined if the user instructs no group. */
  group: GroupSummary | undefined;
  selectGroup: (groupId: string) => void;
}

/** The group that all instructor screens show. The selection survives a restart. */
export function useSelectedGroup(): GroupSelection {
  const { queryClient } = useAccount();
  const { groups } = useProfile();
  const { data: selectedId } = useQuery<string>({
    queryKey: SELECTED_GROUP_ID_KEY,
    queryFn: skipToken,
    meta: { persist: 'account' },
  });
  return {
    groups,
    group: groups.find(({ id }) => id === selectedId) ?? groups[0],
    selectGroup: (groupId) => queryClient.setQueryData(SELECTED_GROUP_ID_KEY, groupId),
  };
}
