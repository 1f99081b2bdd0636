import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { createHttpClient, type SignOutReason } from '../api/client';
import { recheckConnectivity } from '../api/connectivity';
import { getProfile, logIn, logOut } from '../api/generated/endpoints';
import type { LoginRequest } from '../api/generated/endpoints.schemas';
import { addHeaders } from '../api/sendRequest';
import type { DeviceServices } from '../device/DeviceServices';
import { useRequiredContext } from '../lib/useRequiredContext';

import { type Account, clearAccountCache, openAccount } from './account';
import {
  type Credentials,
  loadClubCode,
  loadCredentials,
  removeCredentials,
  saveClubCode,
  saveCredentials,
} from './credentials';
import { cacheProfile } from './profile';

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Account };

export interface SessionState {
  session: Session;
  /** The club code of the last sign-in on this device. */
  clubCode: string;
  restoreSession: () => Promise<void>;
  signIn: (request: LoginRequest) => Promise<void>;
  signOut: (reason?: SignOutReason) => Promise<void>;
  closeAccount: () => void;
}

export function createSessionStore(apiUrl: string, device: DeviceServices): StoreApi<SessionState> {
  const { secureStorage, files, documents } = device;
  const http = createHttpClient(apiUrl);

  return createStore<SessionState>((set, get) => {
    function openAccountWith({ userId, tokens }: Credentials): Promise<Account> {
      return openAccount({
        userId,
        apiUrl,
        files,
        tokens,
        saveTokens: (newTokens) => saveCredentials(secureStorage, { userId, tokens: newTokens }),
        onSessionRejected: (reason) => void get().signOut(reason),
      });
    }

    return {
      session: { status: 'restoring' },
      clubCode: '',

      async restoreSession() {
        let session: Session = { status: 'signedOut' };
        try {
          set({ clubCode: await loadClubCode() });
          const credentials = await loadCredentials(secureStorage);
          if (credentials) {
            session = { status: 'signedIn', account: await openAccountWith(credentials) };
          }
        } finally {
          // Also after a storage error, so that the splash screen never stays.
          set({ session });
        }
      },

      async signIn(request) {
        const tokens = await logIn(request, http);
        recheckConnectivity();
        const profile = await getProfile(
          addHeaders(http, { Authorization: `Bearer ${tokens.accessToken}` }),
        );
        const credentials = { userId: profile.id, tokens };
        await saveClubCode(request.clubCode);
        await saveCredentials(secureStorage, credentials);
        const account = await openAccountWith(credentials);
        await cacheProfile(account, profile);
        set({ session: { status: 'signedIn', account }, clubCode: request.clubCode });
      },

      async signOut(reason) {
        const { session } = get();
        if (session.status !== 'signedIn') return;
        const { account } = session;
        set({ session: { status: 'signedOut', reason } });
        account.close();
        // Sign-out must work offline. A token that is not revoked is deleted below and expires.
        logOut({ refreshToken: account.getTokens().refreshToken }, http).catch(() => undefined);
        await removeCredentials(secureStorage);
        await clearAccountCache(account);
        await documents.deleteCachedFiles();
      },

      closeAccount() {
        const { session } = get();
        if (session.status === 'signedIn') session.account.close();
      },
    };
  });
}

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}
