import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { DashboardLearner, GroupSummary } from '../api/generated/endpoints.schemas';
import { GroupPicker } from '../components/GroupPicker';
import { IconButton } from '../components/IconButton';
import { SplitScreen } from '../components/SplitScreen';
import { TitleHeader } from '../components/TitleHeader';
import { LearnerList } from '../features/dashboard/LearnerList';
import { useDashboard } from '../features/dashboard/useDashboard';
import type { OverviewSection } from '../features/learnerOverview/SectionTabs';
import { EmptyGroupMessage } from '../features/manage/groups/EmptyGroupMessage';
import { useLayout } from '../lib/useLayout';
import { useSelectedGroup } from '../state/instructor/useSelectedGroup';

import { LearnerOverviewPane } from './LearnerOverviewPane';
import { NoGroupScreen } from './NoGroupScreen';
import { SettingsButton } from './SettingsButton';

// Beyond these limits, a group name in the large size wraps beside the two buttons.
const MIN_WIDTH_FOR_LARGE_TITLE = 360;
const MAX_LARGE_TITLE_LENGTH = 8;

function DashboardHeader(props: { group: GroupSummary; learnerCount?: number }): ReactNode {
  const { group, learnerCount: count } = props;
  const { t } = useTranslation(['dashboard', 'groups']);
  const navigation = useNavigation();
  const { groups, selectGroup } = useSelectedGroup();
  const { width } = useWindowDimensions();
  const isLarge = width >= MIN_WIDTH_FOR_LARGE_TITLE && group.name.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <>
      <TitleHeader
        variant={isLarge ? 'screenTitle' : 'compactTitle'}
        title={group.name}
        maxLineCount={2}
        overline={count === undefined ? t('learners') : t('groups:learnerCount', { count })}
        actions={
          <>
            <IconButton
              icon="people-outline"
              label={t('manageGroup')}
              onPress={() => navigation.navigate('ManageGroup', { groupId: group.id })}
            />
            <SettingsButton />
          </>
        }
      />
      <GroupPicker groups={groups} selectedId={group.id} onSelect={selectGroup} />
    </>
  );
}

function GroupDashboard({ group }: { group: GroupSummary }): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const dashboard = useDashboard(group.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [section, setSection] = useState<OverviewSection>('records');
  const selectedLearner =
    dashboard.data?.find(({ id }) => id === selectedId) ?? dashboard.data?.[0];
  const detailLearner = isWide ? selectedLearner : undefined;

  function openLearner(learner: DashboardLearner, isPainReport: boolean): void {
    if (isWide) {
      setSelectedId(learner.id);
      if (isPainReport) setSection('condition');
    } else {
      const initialSection = isPainReport ? 'condition' : 'records';
      navigation.navigate('LearnerOverview', { learner, initialSection });
    }
  }

  return (
    <SplitScreen
      detail={
        detailLearner && (
          <LearnerOverviewPane
            isEmbedded
            learner={detailLearner}
            section={section}
            onSelectSection={setSection}
          />
        )
      }
    >
      <LearnerList
        dashboard={dashboard}
        emptyState={<EmptyGroupMessage groupName={group.name} />}
        header={<DashboardHeader group={group} learnerCount={dashboard.data?.length} />}
        selectedId={detailLearner?.id}
        onOpenLearner={openLearner}
        onStartReview={() => navigation.navigate('ReviewQueue', { groupId: group.id })}
      />
    </SplitScreen>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { group } = useSelectedGroup();
  return group ? <GroupDashboard group={group} /> : <NoGroupScreen title={t('tabs.Learners')} />;
}
