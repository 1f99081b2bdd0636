import type { ReactNode } from 'react';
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
import { useEvaluationEditor } from '../features/evaluations/useEvaluationEditor';
import { PainNotice } from '../features/learnerOverview/PainNotice';
import { useSkillsById } from '../state/skills';
import { sizes } from '../theme/tokens';

/** Below this height above the keyboard, a pinned rating would leave the content too little room. */
const MIN_HEIGHT_FOR_PINNED_RATING = 560;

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
  const visibleHeight = useWindowDimensions().height - useKeyboardState((state) => state.height);
  const isRatingPinned = visibleHeight >= MIN_HEIGHT_FOR_PINNED_RATING;

  const recordContent = (
    <>
      <PainNotice learner={learner} />
      <EvaluatedRecord record={record} editor={editor}>
        <EvaluatedSkill record={record} editor={editor} isSkillAchieved={isSkillAchieved} />
      </EvaluatedRecord>
    </>
  );
  const footer = (
    <>
      <FieldError message={validationError && t(`validation.${validationError}`)} />
      <ErrorNotice error={editor.saveError} />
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
          <AdviceFields editor={editor} skill={skill} />
          {!isRatingPinned && <RatingField editor={editor} />}
        </ScrollPane>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  formColumn: { maxWidth: sizes.formWidth },
});
