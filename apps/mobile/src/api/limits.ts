/** Input limits, declared in the server's request schemas. */
import type { MediaKind } from './generated/endpoints.schemas';
import {
  createMediaBodyDurationSecMax,
  createMediaBodyDurationSecMaxOne,
} from './generated/requestSchemas';

export {
  changePasswordBodyNewPasswordMax as MAX_PASSWORD_LENGTH,
  changePasswordBodyNewPasswordMin as MIN_PASSWORD_LENGTH,
  saveRecordBodyEntriesItemTextMax as MAX_ENTRY_TEXT_LENGTH,
  saveRecordBodyEntriesMax as MAX_ENTRY_COUNT,
  saveGoalBodyTextMax as MAX_GOAL_TEXT_LENGTH,
  saveConditionLogBodyPainNoteMaxOne as MAX_CONDITION_NOTE_LENGTH,
  createCommentBodyTextMaxOne as MAX_COMMENT_LENGTH,
  createUserBodyLoginIdMax as MAX_LOGIN_ID_LENGTH,
  createUserBodyLoginIdRegExp as LOGIN_ID_PATTERN,
  createUserBodyDisplayNameMax as MAX_DISPLAY_NAME_LENGTH,
  createGroupBodyNameMax as MAX_GROUP_NAME_LENGTH,
  previewRosterBodyFileBase64MaxOne as MAX_ROSTER_BASE64_LENGTH,
  saveEvaluationBodyAdviceMax as MAX_ADVICE_LENGTH,
} from './generated/requestSchemas';

export const MAX_DURATION_SEC_BY_KIND: Record<MediaKind, number> = {
  audio: createMediaBodyDurationSecMax,
  video: createMediaBodyDurationSecMaxOne,
};
