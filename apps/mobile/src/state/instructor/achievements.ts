/** Both mutations stay pending until the visible progress has been refetched. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createAchievements, revertAchievement } from '../../api/generated/endpoints';
import type { Achievement } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../account';

export function useCreateAchievements(): UseMutationResult<void, Error, Achievement[]> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (achievements) => createAchievements({ achievements }, api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['dashboard'] }),
  });
}

export function useRevertAchievement(): UseMutationResult<void, Error, Achievement> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ learnerId, skillId }) => revertAchievement(learnerId, skillId, api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['dashboard'] }),
  });
}
