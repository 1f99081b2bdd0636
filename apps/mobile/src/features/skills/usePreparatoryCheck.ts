import { useMutation, useQuery } from '@tanstack/react-query';

import {
  addPreparatoryCheck,
  listPreparatoryChecks,
  removePreparatoryCheck,
} from '../../api/generated/endpoints';
import { useAccount } from '../../state/account';

const CHECKED_SKILL_IDS_KEY = ['preparatoryChecks', 'own'] as const;

interface PreparatoryCheck {
  isChecked: boolean;
  error: unknown;
  setChecked: (isChecked: boolean) => void;
}

/** Whether the learner says that they can do `skillId`. A change shows before it is saved. */
export function usePreparatoryCheck(skillId: string): PreparatoryCheck {
  const { api, queryClient } = useAccount();
  const { data: checkedSkillIds = [] } = useQuery({
    queryKey: CHECKED_SKILL_IDS_KEY,
    queryFn: async () => (await listPreparatoryChecks(api)).items.map((check) => check.skillId),
    meta: { persist: 'account' },
  });
  const save = useMutation({
    mutationFn: (isChecked: boolean) =>
      isChecked ? addPreparatoryCheck(skillId, api) : removePreparatoryCheck(skillId, api),
    // Sends repeated presses in order.
    scope: { id: `preparatoryCheck/${skillId}` },
    meta: { invalidates: ['preparatoryChecks'] },
    onSuccess(_response, isChecked) {
      queryClient.setQueryData<string[]>(CHECKED_SKILL_IDS_KEY, (skillIds = []) =>
        isChecked ? [...skillIds, skillId] : skillIds.filter((id) => id !== skillId),
      );
    },
  });
  return {
    isChecked: save.isPending ? save.variables : checkedSkillIds.includes(skillId),
    error: save.error,
    setChecked: save.mutate,
  };
}
