/** Input limits, declared in the server's request schemas. */
export {
  changePasswordBodyNewPasswordMax as MAX_PASSWORD_LENGTH,
  changePasswordBodyNewPasswordMin as MIN_PASSWORD_LENGTH,
  saveRecordBodyEntriesItemTextMax as MAX_ENTRY_TEXT_LENGTH,
  saveRecordBodyEntriesMax as MAX_ENTRY_COUNT,
  saveGoalBodyTextMax as MAX_GOAL_TEXT_LENGTH,
  saveConditionLogBodyPainNoteMaxOne as MAX_CONDITION_NOTE_LENGTH,
  createCommentBodyTextMaxOne as MAX_COMMENT_LENGTH,
} from './generated/requestSchemas';
