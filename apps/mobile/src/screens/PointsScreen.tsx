import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ChipTabs } from '../components/ChipTabs';
import { CountUpNumber } from '../components/CountUpNumber';
import { PagedList } from '../components/PagedList';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollPane } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { useHomeSummary } from '../features/home/queries';
import { PointEventRow, PointRuleList } from '../features/points/PointRows';
import { usePointEvents, usePointRules } from '../features/points/queries';
import { sizes } from '../theme/tokens';

const SECTIONS = ['history', 'rules'] as const;

export function PointsScreen(): ReactNode {
  const { t } = useTranslation(['points', 'home']);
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
      <ChipTabs
        options={SECTIONS}
        value={section}
        getOptionLabel={(option) => t(`section.${option}`)}
        onSelect={setSection}
      />
    </>
  );

  return (
    <ScreenFrame maxWidth={sizes.readingWidth}>
      {section === 'history' ? (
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
              action={{ label: t('showRules'), onPress: () => setSection('rules') }}
            />
          }
          skeleton={['row', 'row', 'row', 'row']}
        />
      ) : (
        <ScrollPane>
          {header}
          <QueryBoundary query={rules} skeleton={['largeCard']}>
            {(items) => <PointRuleList rules={items} />}
          </QueryBoundary>
        </ScrollPane>
      )}
    </ScreenFrame>
  );
}
