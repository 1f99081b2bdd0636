import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollPane } from '../components/ScrollScreen';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { ConditionRow } from '../features/condition/ConditionRow';
import { PainBanner } from '../features/condition/PainBanner';
import { DraftList } from '../features/editor/DraftList';
import { LatestAdviceCard } from '../features/evaluations/LatestAdviceCard';
import { useReceivedEvaluations } from '../features/evaluations/queries';
import { CurrentGoals } from '../features/goals/CurrentGoals';
import { useGoals } from '../features/goals/queries';
import { Greeting } from '../features/home/Greeting';
import { PointsCard } from '../features/home/PointsCard';
import { useHomeSummary } from '../features/home/queries';
import { NotificationsButton } from '../features/notifications/NotificationsButton';
import { RecordPreviewList } from '../features/records/RecordPreviewList';
import { formatLongDate } from '../lib/dates';
import { isUnavailable } from '../lib/queryState';
import { useLayout } from '../lib/useLayout';
import { useToday } from '../lib/useToday';
import { useOwnRecords } from '../state/records/useOwnRecords';
import { useSkillProgress } from '../state/skills';

import { SettingsButton } from './SettingsButton';

const LATEST_RECORD_COUNT = 3;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { isWide } = useLayout();
  const summary = useHomeSummary();
  const records = useOwnRecords();
  const goals = useGoals();
  const evaluations = useReceivedEvaluations();
  // Caches the progress for a first visit to the library that happens offline.
  useSkillProgress();
  const isNewLearner = records.data?.length === 0 && !goals.data?.length;
  // If `summary` failed and `goals` or `records` has no data, only `summary` shows a fallback.
  const hasSharedFailure = isUnavailable(summary) && !(goals.data && records.data);
  // In one column, the prompt to choose a skill would otherwise start below the visible area.
  const isPromptFirst = isNewLearner && !isWide;
  const openSkills = (): void => navigation.navigate('Tabs', { screen: 'Skills' });
  const createRecord = (): void => navigation.navigate('NewRecord', {});

  const goalSection = (
    <QueryBoundary query={goals} skeleton={['heading', 'row']}>
      {(items) => (
        <CurrentGoals
          goals={items}
          onOpenGoals={() => navigation.navigate('Tabs', { screen: 'Goals' })}
          onCreateGoal={() => navigation.navigate('EditGoal', {})}
        />
      )}
    </QueryBoundary>
  );

  const recordSection = (
    <QueryBoundary query={records} skeleton={['heading', 'row', 'row']}>
      {(items) =>
        items.length === 0 ? (
          <StatusMessage
            illustration="cartwheel"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('browseSkills'), onPress: openSkills }}
          />
        ) : (
          <RecordPreviewList
            title={t('latestRecords')}
            records={items.slice(0, LATEST_RECORD_COUNT)}
            onOpenRecord={(recordId) => navigation.navigate('RecordDetail', { recordId })}
          />
        )
      }
    </QueryBoundary>
  );

  return (
    <ScreenFrame>
      <PainBanner />
      <ScrollPane
        refetch={() =>
          Promise.all([summary, records, goals, evaluations].map((query) => query.refetch()))
        }
      >
        <Greeting
          actions={
            <>
              <NotificationsButton />
              <SettingsButton />
            </>
          }
        />
        <TitleHeader overline={formatLongDate(today)} title={t('title')} />
        <Columns
          start={
            <>
              {isUnavailable(summary) && (
                <Button icon="add" label={t('common:newRecord')} onPress={createRecord} />
              )}
              <QueryBoundary query={summary} skeleton={['largeCard']}>
                {(data) => (
                  <PointsCard
                    summary={data}
                    onCreateRecord={createRecord}
                    onOpenSkills={openSkills}
                    onOpenHistory={() => navigation.navigate('Points')}
                  />
                )}
              </QueryBoundary>
              {evaluations.data?.[0] && <LatestAdviceCard evaluation={evaluations.data[0]} />}
              {isPromptFirst && recordSection}
              <DraftList
                onOpenDraft={(recordId) => navigation.navigate('EditRecord', { recordId })}
              />
              <ConditionRow key={today} />
            </>
          }
          end={
            !hasSharedFailure && (
              <>
                {!isNewLearner && goalSection}
                {!isPromptFirst && recordSection}
              </>
            )
          }
        />
      </ScrollPane>
    </ScreenFrame>
  );
}
