import type { FailureCode } from '../api/errors';

const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

export const errorStrings = {
  network_error: 'Kotsu cannot connect. Check the Wi-Fi and try again.',
  storage_full: 'This device is full. Ask your coach to make some space, then try again.',
  unexpected_error: UNEXPECTED_MESSAGE,
  bad_request: UNEXPECTED_MESSAGE,
  id_conflict: UNEXPECTED_MESSAGE,
  internal_error: 'Kotsu has a problem. Please try again in a moment.',
  service_unavailable: 'Kotsu is not available right now. Please try again in a moment.',
  invalid_credentials: 'ID or password incorrect',
  invalid_token: 'You were signed out. Please sign in again.',
  account_disabled: 'Account disabled — contact your instructor',
  too_many_attempts: 'Too many tries. Wait one minute, then try again.',
  consent_required: 'Please agree to the new terms first.',
  password_change_required: 'Please set a new password first.',
  wrong_current_password: 'That is not your current password.',
  password_unchanged: 'Choose a password that is different from your old one.',
  terms_outdated: 'This has just changed. Please read the new version.',
  forbidden: 'You are not allowed to do that.',
  not_found: 'This is not here any more, or it is not shared with you.',
  record_deleted: 'This record was deleted.',
  validation_failed: 'Something you typed is not allowed. Check it and try again.',
  unknown_skill: 'That skill is not in the library. Choose another one.',
  invalid_entry_count: 'A record needs between 1 and 12 notes or clips.',
  upload_offset_mismatch: UNEXPECTED_MESSAGE,
  media_too_long: 'A clip is too long. Video can be 60 seconds and audio 3 minutes.',
  media_too_large: 'A clip is too big to send.',
  unsupported_media: 'Kotsu cannot play one of the clips.',
  media_not_uploaded: 'One of the clips is missing.',
} as const satisfies Record<FailureCode, string>;
