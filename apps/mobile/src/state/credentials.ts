import type { TokenPair } from '../api/generated/endpoints.schemas';
import type { SecureStorage } from '../device/DeviceServices';
import { createDeviceStorage } from '../lib/jsonStorage';

const CREDENTIALS_KEY = 'kotsu.credentials';
const CLUB_CODE_KEY = 'clubCode';

const signInStorage = createDeviceStorage<string>('signIn');

export interface Credentials {
  userId: string;
  tokens: TokenPair;
}

export async function loadClubCode(): Promise<string> {
  return (await signInStorage.getItem(CLUB_CODE_KEY)) ?? '';
}

export function saveClubCode(clubCode: string): Promise<void> {
  return signInStorage.setItem(CLUB_CODE_KEY, clubCode);
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(CREDENTIALS_KEY);
}

export async function loadCredentials(storage: SecureStorage): Promise<Credentials | undefined> {
  // The iOS keychain survives an uninstall. The club code, saved by every sign-in, does not.
  if ((await loadClubCode()) === '') await removeCredentials(storage);
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? undefined : (JSON.parse(json) as Credentials);
}
