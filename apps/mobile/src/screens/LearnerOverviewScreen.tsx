import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { DashboardLearner } from '../api/generated/endpoints.schemas';
import { ScreenFrame } from '../components/ScreenFrame';
import type { OverviewSection } from '../features/learnerOverview/SectionTabs';
import { sizes } from '../theme/tokens';

import { LearnerOverviewPane } from './LearnerOverviewPane';

type LearnerOverviewScreenProps = StaticScreenProps<{
  learner: DashboardLearner;
  initialSection: OverviewSection;
}>;

export function LearnerOverviewScreen({ route }: LearnerOverviewScreenProps): ReactNode {
  const { learner, initialSection } = route.params;
  const [section, setSection] = useState(initialSection);
  return (
    <ScreenFrame maxWidth={sizes.readingWidth}>
      <LearnerOverviewPane learner={learner} section={section} onSelectSection={setSection} />
    </ScreenFrame>
  );
}
