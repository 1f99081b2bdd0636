import type { FailureCode } from '../api/errors';
import { MAX_DURATION_SEC_BY_KIND, MAX_ENTRY_COUNT } from '../api/limits';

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
  invalid_entry_count: `A record needs between 1 and ${MAX_ENTRY_COUNT} notes or clips.`,
  upload_offset_mismatch: UNEXPECTED_MESSAGE,
  media_too_long: `A clip is too long. Video can be ${MAX_DURATION_SEC_BY_KIND.video} seconds and audio ${MAX_DURATION_SEC_BY_KIND.audio / 60} minutes.`,
  media_too_large: 'A clip is too big to send.',
  unsupported_media: 'Kotsu cannot play one of the clips.',
  media_not_uploaded: 'One of the clips is missing.',
  login_id_taken: 'Another account already has that login ID.',
  group_name_taken: 'Another group already has that name.',
  group_archived: 'That group is archived. Restore it first.',
  last_admin: 'This is the only active admin. Make someone else an admin first.',
  roster_too_large:
    'That roster is too big. The limit is 2 MB, so copy the class list into a new file.',
  roster_too_many_rows: 'A roster can have up to 500 people. Split it into smaller ones.',
  roster_unreadable: 'Kotsu cannot read that file. Save it as CSV or .xlsx, with no password.',
  roster_invalid_quotes: 'A quotation mark (") in the roster is misplaced or never closed.',
  roster_header_missing:
    'Kotsu cannot find the headings. Put “Login ID” and “Name” above those columns.',
  roster_duplicate_column: 'Two columns have the same heading. Remove or rename one of them.',
  roster_empty: 'There is nobody in that roster.',
} as const satisfies Record<FailureCode, string>;
