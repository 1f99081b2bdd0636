import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ChipTabs } from '../components/ChipTabs';
import { CountUpNumber } from '../components/CountUpNumber';
import { PagedList } from '../components/PagedList';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScrollPane } from '../components/ScrollScreen';
import { SectionHeading } from '../components/SectionHeading';
import { SplitScreen } from '../components/SplitScreen';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useHomeSummary } from '../features/home/queries';
import { PointEventRow, PointRuleList } from '../features/points/PointRows';
import { usePointEvents, usePointRules } from '../features/points/queries';
import { useLayout } from '../lib/useLayout';

const SECTIONS = ['history', 'rules'] as const;

/** The history and the rules: side by side on a tablet, and two tabs on a phone. */
export function PointsScreen(): ReactNode {
  const { t } = useTranslation(['points', 'home', 'common']);
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('history');
  const points = useHomeSummary().data?.points;
  const events = usePointEvents();
  const rules = usePointRules();

  const header = (
    <>
      <StackHeader title={t('title')} />
      {points !== undefined && (
        <Card variant="primary" gap="none" overline={t('total')}>
          <CountUpNumber value={points} accessibilityLabel={t('home:points', { count: points })} />
        </Card>
      )}
      {!isWide && (
        <ChipTabs
          options={SECTIONS}
          value={section}
          getOptionLabel={(option) => t(`section.${option}`)}
          onSelect={setSection}
        />
      )}
    </>
  );
  const historyPane = (
    <PagedList
      query={events}
      rows={events.data ?? []}
      keyExtractor={(event) => event.id}
      renderRow={(event) => <PointEventRow event={event} />}
      header={header}
      emptyState={
        <StatusMessage
          illustration="roll"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={
            isWide
              ? {
                  label: t('common:newRecord'),
                  onPress: () => navigation.navigate('NewRecord', {}),
                }
              : { label: t('showRules'), onPress: () => setSection('rules') }
          }
        />
      }
      skeleton={['row', 'row', 'row', 'row']}
    />
  );
  const rulesPane = (
    <ScrollPane>
      {isWide ? <SectionHeading title={t('section.rules')} /> : header}
      <QueryBoundary query={rules} skeleton={['largeCard']}>
        {(items) => <PointRuleList rules={items} />}
      </QueryBoundary>
    </ScrollPane>
  );

  return (
    <SplitScreen detail={isWide && rulesPane}>
      {isWide || section === 'history' ? historyPane : rulesPane}
    </SplitScreen>
  );
}
