import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type {
  DashboardLearner,
  EvaluationResponse,
  ReviewItem,
} from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/ErrorNotice';
import { ScrollPane } from '../components/ScrollScreen';
import { Row, Stack } from '../components/Stack';
import { EvaluatedRecord } from '../features/evaluations/EvaluatedRecord';
import { EvaluatedSkill } from '../features/evaluations/EvaluatedSkill';
import {
  AdviceFields,
  RatingField,
  ValidationMessage,
} from '../features/evaluations/EvaluationFields';
import { PhraseBar, PhraseList } from '../features/evaluations/PhraseList';
import { RecordModeration } from '../features/evaluations/RecordModeration';
import { useEvaluationEditor } from '../features/evaluations/useEvaluationEditor';
import { useRecordPlaybacks } from '../features/evaluations/useRecordPlaybacks';
import { PainNotice } from '../features/learnerOverview/PainNotice';
import { useSkillsById } from '../state/skills';
import { sizes } from '../theme/tokens';

/** Below this height, divided by the font scale, the footer holds only the buttons. */
const MIN_HEIGHT_FOR_PINNED_FIELDS = 560;
/** Replaces that minimum while a video, a long record or an error needs the height. */
const MIN_HEIGHT_FOR_PINNED_FIELDS_WITH_TALL_CONTENT = 700;
/** The insets, the header, the footer and two phrases, at a font scale of 1. */
const MIN_FREE_HEIGHT_FOR_PHRASE_LIST = 500;
/** A record with one line of text. Applies until the record has been measured. */
const MIN_RECORD_HEIGHT = 150;

interface EvaluationPaneProps extends ReviewItem {
  learner: DashboardLearner | undefined;
  /** The evaluation to correct. */
  evaluation?: EvaluationResponse;
  isSideBySide: boolean;
  saveLabel: string;
  secondaryAction?: ReactNode;
  onSaved: () => void;
}

/** A record with the form that evaluates it. Its `key` must change with the record. */
export function EvaluationPane(props: EvaluationPaneProps): ReactNode {
  const { record, isSkillAchieved, learner, evaluation, isSideBySide, onSaved } = props;
  const skill = useSkillsById().get(record.skillId);
  const editor = useEvaluationEditor(record.id, evaluation, onSaved);
  const playbacks = useRecordPlaybacks(record, editor.draft.moment);
  const [isHidden, setIsHidden] = useState(record.isHidden);
  const { height, fontScale } = useWindowDimensions();
  const visibleHeight = (height - useKeyboardState((state) => state.height)) / fontScale;
  const [recordHeight, setRecordHeight] = useState(MIN_RECORD_HEIGHT);
  const isRecordTall = !isSideBySide && (playbacks.size > 0 || recordHeight > height);
  // The other validation errors ask for a phrase or a rating, so those fields stay pinned.
  const hasError = editor.saveError !== null || editor.validationError === 'adviceTooLong';
  const areFieldsPinned =
    visibleHeight >=
    (isRecordTall || hasError
      ? MIN_HEIGHT_FOR_PINNED_FIELDS_WITH_TALL_CONTENT
      : MIN_HEIGHT_FOR_PINNED_FIELDS);
  const isPhraseListInView =
    isSideBySide ||
    (playbacks.size === 0 && height - recordHeight >= MIN_FREE_HEIGHT_FOR_PHRASE_LIST * fontScale);
  // Ignores the keyboard, so that opening it inserts no list above the focused field.
  const hasPhraseBar = !isPhraseListInView && height / fontScale >= MIN_HEIGHT_FOR_PINNED_FIELDS;

  const recordContent = (
    <Stack onLayout={(event) => setRecordHeight(event.nativeEvent.layout.height)}>
      <PainNotice learner={learner} />
      <EvaluatedRecord record={record} playbacks={playbacks} editor={editor}>
        <EvaluatedSkill record={record} editor={editor} isSkillAchieved={isSkillAchieved} />
      </EvaluatedRecord>
    </Stack>
  );
  const pinnableFields = (
    <>
      {hasPhraseBar && <PhraseBar skill={skill} editor={editor} />}
      <RatingField editor={editor} />
    </>
  );
  const footer = (
    <>
      <ValidationMessage editor={editor} />
      <ErrorNotice error={editor.saveError} />
      {areFieldsPinned && pinnableFields}
      <Row gap="sm">
        {props.secondaryAction}
        <Button
          grow
          label={props.saveLabel}
          isLoading={editor.isSaving}
          onPress={editor.saveDraft}
        />
      </Row>
    </>
  );

  // Side by side, each column scrolls alone, so the video stays visible while a phrase is chosen.
  return (
    <Row grow gap="none" align="stretch">
      {isSideBySide && (
        <Stack grow gap="none">
          <ScrollPane>{recordContent}</ScrollPane>
        </Stack>
      )}
      <Stack grow gap="none" style={isSideBySide && styles.formColumn}>
        <ScrollPane footer={footer}>
          {!isSideBySide && recordContent}
          <AdviceFields
            editor={editor}
            phrases={!hasPhraseBar && <PhraseList skill={skill} editor={editor} />}
          />
          {!areFieldsPinned && pinnableFields}
          <RecordModeration record={{ ...record, isHidden }} onChange={setIsHidden} />
        </ScrollPane>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  formColumn: { maxWidth: sizes.formWidth },
});
