import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

const MIN_SEVERE_PAIN = 4;

/** The log may reach the instructor late or never, so the learner must report pain in person. */
export function PainWarning({ pain }: { pain: number | null }): ReactNode {
  const { t } = useTranslation('condition');
  if (pain === null || pain < MIN_SEVERE_PAIN) return null;
  return <Notice tone="error" icon="hand-left" message={t('painWarning')} />;
}
