import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardLearner } from '../api/generated/endpoints.schemas';
import { CompactHeader } from '../components/CompactHeader';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollPane } from '../components/ScrollScreen';
import { Stack } from '../components/Stack';
import { ConditionSection } from '../features/learnerOverview/ConditionSection';
import { EmptySection } from '../features/learnerOverview/EmptySection';
import { GoalSection } from '../features/learnerOverview/GoalSection';
import { PainNotice } from '../features/learnerOverview/PainNotice';
import { QuizSection } from '../features/learnerOverview/QuizSection';
import { type OverviewSection, SectionTabs } from '../features/learnerOverview/SectionTabs';
import { SkillSection } from '../features/learnerOverview/SkillSection';
import { useLearnerOverview, useLearnerRecords } from '../features/learnerOverview/queries';
import { getSkillState } from '../features/learnerOverview/skillState';
import { RecordList } from '../features/records/RecordList';
import { joinCaption } from '../lib/text';
import type { RecordFilters } from '../state/records/recordFilters';
import { useSkills } from '../state/skills';

const COMPONENT_BY_SECTION = {
  condition: ConditionSection,
  skills: SkillSection,
  goals: GoalSection,
  quizzes: QuizSection,
};

function LearnerRecords({ learner }: { learner: DashboardLearner }): ReactNode {
  const navigation = useNavigation();
  const { data: skills = [] } = useSkills();
  const { data: overview } = useLearnerOverview(learner.id);
  const [filters, setFilters] = useState<RecordFilters>({});
  return (
    <RecordList
      records={useLearnerRecords(learner.id, filters)}
      filters={filters}
      filterableSkills={skills.filter(
        ({ id }) => overview && getSkillState(overview, id) !== 'notStarted',
      )}
      onChangeFilters={setFilters}
      onOpenRecord={(recordId) => navigation.navigate('RecordDetail', { recordId })}
      header={<PainNotice learner={learner} />}
      emptyState={<EmptySection section="records" />}
    />
  );
}

interface SectionPaneProps {
  learner: DashboardLearner;
  section: OverviewSection;
}

function SectionPane({ learner, section }: SectionPaneProps): ReactNode {
  const query = useLearnerOverview(learner.id);
  if (section === 'records') return <LearnerRecords learner={learner} />;
  const Section = COMPONENT_BY_SECTION[section];
  return (
    <ScrollPane refetch={query.refetch}>
      {section === 'condition' && <PainNotice learner={learner} />}
      <QueryBoundary query={query} skeleton={['heading', 'card', 'card']}>
        {(overview) => (
          <Stack role="tabpanel" tabIndex={0}>
            <Section overview={overview} />
          </Stack>
        )}
      </QueryBoundary>
    </ScrollPane>
  );
}

interface LearnerOverviewPaneProps extends SectionPaneProps {
  onSelectSection: (section: OverviewSection) => void;
  isEmbedded?: boolean;
}

/** `learner` is the dashboard's row, which is shown until the overview has loaded. */
export function LearnerOverviewPane(props: LearnerOverviewPaneProps): ReactNode {
  const { section, onSelectSection, isEmbedded } = props;
  const { t } = useTranslation('dashboard');
  const learner = useLearnerOverview(props.learner.id).data?.learner ?? props.learner;
  return (
    <>
      <CompactHeader
        isEmbedded={isEmbedded}
        title={learner.displayName}
        overline={joinCaption(t('points', { count: learner.points }), learner.loginId)}
      />
      <SectionTabs value={section} onSelect={onSelectSection} />
      <SectionPane key={learner.id + section} learner={learner} section={section} />
    </>
  );
}
