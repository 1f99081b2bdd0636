import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useDayFormatter } from '../../lib/useToday';

interface LearnerRowProps {
  learner: DashboardLearner;
  isSelected?: boolean;
  onPress: () => void;
}

export function LearnerRow({ learner, ...rowProps }: LearnerRowProps): ReactNode {
  const { displayName, latestRecordDate, points, unevaluatedRecordCount: count } = learner;
  const { t } = useTranslation('dashboard');
  const formatDay = useDayFormatter(formatShortDate);
  const dateLabel = latestRecordDate ? formatDay(latestRecordDate) : t('noRecord');
  return (
    <ListRow
      {...rowProps}
      title={displayName}
      subtitle={joinCaption(dateLabel, t('points', { count: points }))}
      leading={<Avatar name={displayName} />}
      badge={count > 0 && <Badge tone="info" label={t('waiting', { count })} />}
    />
  );
}

export function PainRow({ learner, ...rowProps }: LearnerRowProps): ReactNode {
  const { displayName, pain, painNote, painDate } = learner;
  const { t } = useTranslation('dashboard');
  const formatDay = useDayFormatter(formatShortDate);
  return (
    <ListRow
      {...rowProps}
      title={displayName}
      subtitle={joinCaption(
        painDate && formatDay(painDate),
        painNote && t('note', { note: painNote }),
      )}
      leading={<Avatar name={displayName} />}
      badge={pain !== null && <Badge tone="warning" label={t('pain', { pain })} />}
    />
  );
}
