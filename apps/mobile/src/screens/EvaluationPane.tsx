import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type {
  DashboardLearner,
  EvaluationResponse,
  ReviewItem,
} from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/ErrorNotice';
import { FieldError } from '../components/FieldError';
import { ScrollPane } from '../components/ScrollScreen';
import { Row, Stack } from '../components/Stack';
import { EvaluatedRecord } from '../features/evaluations/EvaluatedRecord';
import { EvaluatedSkill } from '../features/evaluations/EvaluatedSkill';
import { AdviceFields, RatingField } from '../features/evaluations/EvaluationFields';
import { PhraseBar, PhraseList } from '../features/evaluations/PhraseList';
import { RecordModeration } from '../features/evaluations/RecordModeration';
import { useEvaluationEditor } from '../features/evaluations/useEvaluationEditor';
import { useRecordPlaybacks } from '../features/evaluations/useRecordPlaybacks';
import { PainNotice } from '../features/learnerOverview/PainNotice';
import { useSkillsById } from '../state/skills';
import { sizes } from '../theme/tokens';

// Below these heights, divided by the font scale, the footer would cover most of the record.
const MIN_HEIGHT_FOR_PINNED_RATING = 560;
const MIN_HEIGHT_FOR_PINNED_PHRASES = 640;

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
  const { t } = useTranslation('evaluations');
  const skill = useSkillsById().get(record.skillId);
  const editor = useEvaluationEditor(record.id, evaluation, onSaved);
  const { validationError } = editor;
  const playbacks = useRecordPlaybacks(record, editor.draft.moment);
  const [isHidden, setIsHidden] = useState(record.isHidden);
  const { height, fontScale } = useWindowDimensions();
  const visibleHeight = (height - useKeyboardState((state) => state.height)) / fontScale;
  const isRatingPinned = visibleHeight >= MIN_HEIGHT_FOR_PINNED_RATING;
  // In one column, a video pushes the list of phrases off the screen.
  const hasPhraseBar =
    !isSideBySide && playbacks.size > 0 && height / fontScale >= MIN_HEIGHT_FOR_PINNED_PHRASES;
  const isPhraseBarVisible = hasPhraseBar && visibleHeight >= MIN_HEIGHT_FOR_PINNED_PHRASES;

  const recordContent = (
    <>
      <PainNotice learner={learner} />
      <EvaluatedRecord record={record} playbacks={playbacks} editor={editor}>
        <EvaluatedSkill record={record} editor={editor} isSkillAchieved={isSkillAchieved} />
      </EvaluatedRecord>
    </>
  );
  const footer = (
    <>
      <FieldError message={validationError && t(`validation.${validationError}`)} />
      <ErrorNotice error={editor.saveError} />
      {isPhraseBarVisible && <PhraseBar skill={skill} editor={editor} />}
      {isRatingPinned && <RatingField editor={editor} />}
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
          {!isRatingPinned && <RatingField editor={editor} />}
          <RecordModeration record={{ ...record, isHidden }} onChange={setIsHidden} />
        </ScrollPane>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  formColumn: { maxWidth: sizes.formWidth },
});
