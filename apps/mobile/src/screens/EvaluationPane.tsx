import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type {
  DashboardLearner,
  EvaluationResponse,
  ReviewItem,
} from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { ErrorNotice } from '../components/ErrorNotice';
import { FieldError } from '../components/FieldError';
import { ScrollPane } from '../components/ScrollScreen';
import { Row } from '../components/Stack';
import { EvaluatedRecord } from '../features/evaluations/EvaluatedRecord';
import { AdviceFields, RatingField } from '../features/evaluations/EvaluationFields';
import { useEvaluationEditor } from '../features/evaluations/useEvaluationEditor';
import { PainNotice } from '../features/learnerOverview/PainNotice';
import { useSkillsById } from '../state/skills';

/** Below this height above the keyboard, a pinned rating would leave the content too little room. */
const MIN_HEIGHT_FOR_PINNED_RATING = 600;

interface EvaluationPaneProps extends ReviewItem {
  learner: DashboardLearner | undefined;
  /** The evaluation to correct. */
  evaluation?: EvaluationResponse;
  isSideBySide?: boolean;
  saveLabel: string;
  secondaryAction?: ReactNode;
  onSaved: () => void;
}

/** A record with the form that evaluates it. Its `key` must change with the record. */
export function EvaluationPane(props: EvaluationPaneProps): ReactNode {
  const { record, isSkillAchieved, learner, evaluation, isSideBySide, onSaved } = props;
  const { skillId } = record;
  const { t } = useTranslation('evaluations');
  const navigation = useNavigation();
  const skill = useSkillsById().get(skillId);
  const editor = useEvaluationEditor(record.id, evaluation, onSaved);
  const { validationError } = editor;
  const visibleHeight = useWindowDimensions().height - useKeyboardState((state) => state.height);
  const isRatingPinned = visibleHeight >= MIN_HEIGHT_FOR_PINNED_RATING;

  return (
    <ScrollPane
      footer={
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
      }
    >
      <PainNotice learner={learner} />
      <Columns
        isSideBySide={isSideBySide}
        startRatio={1.1}
        start={
          <EvaluatedRecord
            record={record}
            editor={editor}
            isSkillAchieved={isSkillAchieved}
            onOpenSkill={() => navigation.navigate('SkillDetail', { skillId })}
          />
        }
        end={
          <>
            <AdviceFields editor={editor} skill={skill} isSkillAchieved={isSkillAchieved} />
            {!isRatingPinned && <RatingField editor={editor} />}
          </>
        }
      />
    </ScrollPane>
  );
}
