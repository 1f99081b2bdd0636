import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '../device/DeviceServices';
import { getTimeZone } from '../lib/dates';

import { useAccount } from './account';

/** The characters that a file system or a `file:` URI rejects. */
const RESERVED_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;

interface ApiFile {
  /** The path of a GET route, with its query string. */
  path: string;
  /** May contain users' text. */
  fileName: string;
  mimeType: string;
}

/** Downloads a file from the API and opens the system's share sheet. */
export function useShareApiFile(): UseMutationResult<void, Error, ApiFile> {
  const { apiUrl, getTokens, renewAccessToken } = useAccount();
  const { documents } = useDevice();
  return useMutation({
    async mutationFn({ path, fileName, mimeType }) {
      // The download bypasses the API client, so it cannot refresh an expired token itself.
      await renewAccessToken(getTokens().accessToken);
      await documents.shareDownload({
        url: apiUrl + path,
        headers: { Authorization: `Bearer ${getTokens().accessToken}`, 'Time-Zone': getTimeZone() },
        fileName: fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'),
        mimeType,
      });
    },
  });
}
