import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createQuizAttempt, getQuiz, listQuizAttempts } from '../../api/generated/endpoints';
import type {
  CreateQuizAttemptRequest,
  QuizAttemptResponse,
  QuizResponse,
  QuizResult,
} from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';

const RECENT_ATTEMPT_COUNT = 200;

export function useQuiz(skillId: string): UseQueryResult<QuizResponse> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['quizzes', 'questions', skillId],
    queryFn: () => getQuiz(skillId, api),
    // The questions are loaded for each visit, and must not change during it.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useLastAttempt(skillId: string): QuizAttemptResponse | undefined {
  const { api } = useAccount();
  const { data: page } = useQuery({
    queryKey: ['quizzes', 'attempts'],
    queryFn: () => listQuizAttempts({ limit: RECENT_ATTEMPT_COUNT }, api),
    meta: { persist: 'account' },
  });
  return page?.items.find((attempt) => attempt.skillId === skillId);
}

export function useSubmitAttempt(
  skillId: string,
): UseMutationResult<QuizResult, Error, CreateQuizAttemptRequest> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (request) => createQuizAttempt(skillId, request, api),
    meta: { invalidates: ['quizzes', 'home', 'points'] },
  });
}
