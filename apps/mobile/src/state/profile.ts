import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { getProfile } from '../api/generated/endpoints';
import type { Profile } from '../api/generated/endpoints.schemas';
import { useRequiredContext } from '../lib/useRequiredContext';

import { type Account, useAccount } from './account';

const PROFILE_QUERY = { queryKey: ['profile'], meta: { persist: 'account' } } as const;

/** Stores a profile that was fetched before the account was opened. */
export async function cacheProfile(account: Account, profile: Profile): Promise<void> {
  await account.queryClient.query({
    ...PROFILE_QUERY,
    queryFn: () => profile,
    networkMode: 'always',
  });
}

/** Reloads the profile after a consent or password change, and resumes the paused sync queue. */
export async function reloadProfile(account: Account): Promise<void> {
  await account.queryClient.invalidateQueries({ queryKey: PROFILE_QUERY.queryKey });
  account.resumeSync();
}

export function useProfileQuery(): UseQueryResult<Profile> {
  const { api } = useAccount();
  return useQuery({ ...PROFILE_QUERY, queryFn: () => getProfile(api) });
}

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in user. Screens are mounted only once it is loaded. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
