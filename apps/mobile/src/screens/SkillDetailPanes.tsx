import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkillResponse } from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { ProgressBadge } from '../components/ProgressBadge';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollPane } from '../components/ScrollScreen';
import { Row } from '../components/Stack';
import { StackHeader } from '../components/StackHeader';
import { usePlayback } from '../components/player/usePlayback';
import { QuizRow } from '../features/quiz/QuizRow';
import { RecordPreviewList } from '../features/records/RecordPreviewList';
import { KeyPointsCard } from '../features/skills/KeyPointsCard';
import { LinkedSkills } from '../features/skills/LinkedSkills';
import { ModelVideo } from '../features/skills/ModelVideo';
import { SequenceCard } from '../features/skills/SequenceCard';
import { SkillGuide } from '../features/skills/SkillGuide';
import { joinCaption } from '../lib/text';
import { useLayout } from '../lib/useLayout';
import { useProfile } from '../state/profile';
import { useOwnRecords } from '../state/records/useOwnRecords';
import { useSkillProgress } from '../state/skills';
import { spacing } from '../theme/tokens';

const RECENT_RECORD_COUNT = 3;

function RecentRecords({ skillId }: { skillId: string }): ReactNode {
  const { t } = useTranslation('skills');
  const navigation = useNavigation();
  const { data: records = [] } = useOwnRecords();
  return (
    <RecordPreviewList
      title={t('recentRecords')}
      records={records.filter((record) => record.skillId === skillId).slice(0, RECENT_RECORD_COUNT)}
      onOpenRecord={(recordId) => navigation.navigate('RecordDetail', { recordId })}
    />
  );
}

function LearnerActions({ skillId }: { skillId: string }): ReactNode {
  const { t } = useTranslation(['common', 'quiz', 'goals']);
  const { navigate } = useNavigation();
  const { isWide, isExtraWide, isLandscape, isLargeText } = useLayout();
  const hasRoomForQuiz = isLandscape ? isExtraWide : isWide;
  return (
    <Row wrap gap="sm">
      {hasRoomForQuiz && (
        <Button
          grow={isLargeText}
          variant="secondary"
          label={t('quiz:title')}
          onPress={() => navigate('Quiz', { skillId })}
        />
      )}
      <Button
        grow={isLargeText}
        variant="secondary"
        label={t('goals:setGoal')}
        onPress={() => navigate('EditGoal', { skillId })}
      />
      <Button grow label={t('newRecord')} onPress={() => navigate('NewRecord', { skillId })} />
    </Row>
  );
}

/** One pane, or two where the video can stay in view while the text scrolls beside it. */
export function SkillDetailPanes({ skill }: { skill: SkillResponse }): ReactNode {
  const skillId = skill.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLearner = useProfile().role === 'learner';
  const getProgressState = useSkillProgress();
  const playback = usePlayback();
  const { isExtraWide, isLandscape } = useLayout();
  const isSplit = isExtraWide || isLandscape;

  function openSkill(linkedId: string): void {
    navigation.dispatch(StackActions.push('SkillDetail', { skillId: linkedId }));
  }

  const actions = isLearner && <LearnerActions skillId={skillId} />;
  const keyPoints = <KeyPointsCard skill={skill} playback={playback} />;
  const details = (
    <>
      <SkillGuide skill={skill} onOpenSkill={openSkill} />
      <QuizRow skillId={skillId} onPress={() => navigation.navigate('Quiz', { skillId })} />
      <LinkedSkills skill={skill} onOpenSkill={openSkill} />
      {isLearner && <RecentRecords skillId={skillId} />}
    </>
  );

  // The player has one position in the tree, so a rotation keeps its view and full screen.
  return (
    <ScreenFrame>
      <Row grow gap="none" align="stretch">
        <View style={styles.videoPane}>
          <ScrollPane footer={!isSplit && actions}>
            <StackHeader
              overline={joinCaption(t(`apparatus.${skill.apparatus}`), skill.taskGroup)}
              title={skill.name}
              actions={<ProgressBadge state={getProgressState(skillId)} />}
            />
            <ModelVideo skill={skill} playback={playback} />
            {!isSplit && keyPoints}
            <SequenceCard skill={skill} />
            {!isSplit && details}
          </ScrollPane>
        </View>
        {isSplit && (
          <View style={styles.textPane}>
            <ScrollPane footer={actions}>
              {keyPoints}
              {details}
            </ScrollPane>
          </View>
        )}
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  videoPane: { flex: 1.5 },
  // The panes share one side padding.
  textPane: { flex: 1, marginLeft: -spacing.lg },
});
