import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../components/QueryBoundary';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollPane } from '../components/ScrollScreen';
import { SequencePicture } from '../components/SequencePicture';
import { StackHeader } from '../components/StackHeader';
import { QuestionSkeleton } from '../features/quiz/QuestionSkeleton';
import { QuizAttempt } from '../features/quiz/QuizAttempt';
import { useQuiz } from '../features/quiz/queries';
import { useLayout } from '../lib/useLayout';
import { useSkillsById } from '../state/skills';
import { sizes } from '../theme/tokens';

export function QuizScreen({ route }: StaticScreenProps<{ skillId: string }>): ReactNode {
  const { skillId } = route.params;
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const { isWideLandscape } = useLayout();
  const skill = useSkillsById().get(skillId);
  const quiz = useQuiz(skillId);
  const [attemptCount, setAttemptCount] = useState(1);
  const header = <StackHeader isEditor overline={skill?.name} title={t('title')} />;

  return (
    <ScreenFrame maxWidth={isWideLandscape ? undefined : sizes.readingWidth}>
      {quiz.data ? (
        <QuizAttempt
          key={attemptCount}
          quiz={quiz.data}
          header={header}
          illustration={skill && <SequencePicture skill={skill} maxWidth={sizes.formWidth} />}
          onRestart={() => setAttemptCount(attemptCount + 1)}
          onDone={navigation.goBack}
        />
      ) : (
        <ScrollPane>
          {header}
          <QueryFallback query={quiz} skeleton={<QuestionSkeleton />} />
        </ScrollPane>
      )}
    </ScreenFrame>
  );
}
