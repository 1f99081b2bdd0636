import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { Notice } from '../../components/Notice';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useDayFormatter } from '../../lib/useToday';

/** Renders nothing unless the learner has a pain flag. */
export function PainNotice({ learner }: { learner: DashboardLearner | undefined }): ReactNode {
  const { t } = useTranslation(['learnerOverview', 'dashboard']);
  const formatDay = useDayFormatter(formatShortDate);
  if (!learner?.pain || !learner.painDate) return null;
  const message = joinCaption(
    t('painNotice', { day: formatDay(learner.painDate), pain: learner.pain }),
    learner.painNote && t('dashboard:note', { note: learner.painNote }),
  );
  return <Notice tone="warning" icon="medkit-outline" message={message} />;
}
