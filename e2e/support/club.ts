import { randomUUID } from 'node:crypto';

import { type APIRequestContext, request } from '@playwright/test';

import type {
  LoginRequest,
  RecordResponse,
  SaveRecordRequest,
} from '../../apps/mobile/src/api/generated/endpoints.schemas';
import accountsFile from '../../dev/accounts.json';

import { API_URL, runPythonModule } from './environment';

export interface Club {
  clubCode: string;
}

/** A club with the accounts of dev/accounts.json and no other data. */
export function createClub(): Club & { userIds: Record<string, string> } {
  return JSON.parse(runPythonModule(['dev.server.e2e', 'create-club']));
}

/** The demo club, with some weeks of history. */
export function createDemoClub(): Club {
  runPythonModule(['dev.server.prepare_database']);
  return { clubCode: accountsFile.clubCode };
}

export function getCredentials({ clubCode }: Club, accountKey: string): LoginRequest {
  const account = accountsFile.accounts.find(({ key }) => key === accountKey);
  if (!account) throw new Error(`dev/accounts.json has no account with key ${accountKey}`);
  return { clubCode, loginId: account.loginId, password: account.password };
}

/** An API client for arranging test data. It throws on an error response. */
export async function createApiClient(club: Club, accountKey: string): Promise<APIRequestContext> {
  const options = { baseURL: API_URL, failOnStatusCode: true };
  const anonymousClient = await request.newContext(options);
  const response = await anonymousClient.post('/auth/login', {
    data: getCredentials(club, accountKey),
  });
  const { accessToken } = await response.json();
  return request.newContext({
    ...options,
    extraHTTPHeaders: {
      Authorization: `Bearer ${accessToken}`,
      'Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
}

/** Creates a private pullover record with a Before and an After text, which earns 15 points. */
export async function createRecord(
  api: APIRequestContext,
  overrides: Partial<SaveRecordRequest> = {},
): Promise<RecordResponse> {
  const data: SaveRecordRequest = {
    skillId: 'bar-pullover',
    taskType: 'mainSkill',
    practicedAt: new Date().toISOString(),
    visibility: 'private',
    entries: [
      { id: randomUUID(), phase: 'before', kind: 'text', text: 'Keep my elbows bent.' },
      { id: randomUUID(), phase: 'after', kind: 'text', text: 'My hips touched the bar!' },
    ],
    ...overrides,
  };
  return (await api.put(`/records/${randomUUID()}`, { data })).json();
}
