import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listProgress, listSkills } from '../api/generated/endpoints';
import type {
  ProgressState,
  SkillProgressPage,
  SkillResponse,
} from '../api/generated/endpoints.schemas';

import { useAccount } from './account';
import { useProfile } from './profile';
import { applySyncQueue } from './records/localRecord';

const CURRICULUM_STALE_TIME_MS = 60 * 60 * 1000;

function resolveMediaUrls(skill: SkillResponse, apiUrl: string): SkillResponse {
  const { clip } = skill;
  return {
    ...skill,
    modelVideoUrl: apiUrl + skill.modelVideoUrl,
    clip: {
      ...clip,
      videos: clip.videos.map((video) => ({ ...video, url: apiUrl + video.url })),
      posterUrl: apiUrl + clip.posterUrl,
      thumbnailUrl: apiUrl + clip.thumbnailUrl,
      sequenceUrl: apiUrl + clip.sequenceUrl,
    },
  };
}

/** The whole curriculum in library order, with absolute media URLs. */
export function useSkills(): UseQueryResult<SkillResponse[]> {
  const { api, apiUrl } = useAccount();
  return useQuery({
    queryKey: ['skills'],
    queryFn: async () =>
      (await listSkills(api)).items.map((item) => resolveMediaUrls(item, apiUrl)),
    staleTime: CURRICULUM_STALE_TIME_MS,
    meta: { persist: 'device' },
  });
}

/** Empty until the curriculum is loaded. */
export function useSkillsById(): Map<string, SkillResponse> {
  const { data: skills } = useSkills();
  return useMemo(() => new Map(skills?.map((skill) => [skill.id, skill])), [skills]);
}

type GetProgressState = (skillId: string) => ProgressState | undefined;

function findServerState(
  progress: SkillProgressPage | undefined,
  skillId: string,
): ProgressState | undefined {
  if (!progress) return undefined;
  return progress.items.find((item) => item.skillId === skillId)?.state ?? 'notStarted';
}

/** The learner's progress, unsent records included. Undefined for instructors and while loading. */
export function useSkillProgress(): GetProgressState {
  const { api, syncQueue } = useAccount();
  const isLearner = useProfile().role === 'learner';
  const { data: progress } = useQuery({
    queryKey: ['progress'],
    queryFn: () => listProgress(api),
    enabled: isLearner,
    meta: { persist: 'account' },
  });

  // Most saves leave these ids unchanged, and then render no skill list.
  const newlyStartedSkillIds = useStore(
    syncQueue,
    useShallow(({ itemsById }) =>
      applySyncQueue([], Object.values(itemsById))
        .map((record) => record.skillId)
        .filter((skillId) => findServerState(progress, skillId) === 'notStarted'),
    ),
  );

  return useCallback(
    (skillId) =>
      newlyStartedSkillIds.includes(skillId) ? 'practising' : findServerState(progress, skillId),
    [progress, newlyStartedSkillIds],
  );
}
