import { isAxiosError } from 'axios';

import { StorageWriteError } from '../lib/jsonStorage';

import { ErrorCode, type ErrorResponse } from './generated/endpoints.schemas';

/** The server's error codes, and the failures that occur on the device. */
export type FailureCode = ErrorCode | 'network_error' | 'storage_full' | 'unexpected_error';

/** The file of a clip that still has to be uploaded is not on the device. */
export class MissingClipError extends Error {}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof MissingClipError) return 'media_not_uploaded';
  if (error instanceof StorageWriteError) return 'storage_full';
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) return 'unexpected_error';
  if (!error.response) return 'network_error';

  const code = error.response.data?.code;
  if (code !== undefined && code in ErrorCode) return code;
  // The body is a proxy's error page, or has a code from a newer server.
  return error.response.status >= 500 ? 'service_unavailable' : 'unexpected_error';
}

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
