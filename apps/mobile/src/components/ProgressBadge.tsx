import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressState } from '../api/generated/endpoints.schemas';
import type { StatusTone } from '../theme/tokens';

import { Badge } from './Badge';

const TONE_BY_STATE: Record<ProgressState, StatusTone> = {
  notStarted: 'neutral',
  practising: 'warning',
  achieved: 'success',
};

export function ProgressBadge({ state }: { state: ProgressState | undefined }): ReactNode {
  const { t } = useTranslation();
  return state && <Badge label={t(`progress.${state}`)} tone={TONE_BY_STATE[state]} />;
}
