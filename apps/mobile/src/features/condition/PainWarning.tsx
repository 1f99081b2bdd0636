import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

const MIN_SEVERE_PAIN = 4;

export function isSeverePain(pain: number | null | undefined): boolean {
  return (pain ?? 0) >= MIN_SEVERE_PAIN;
}

/** The log may reach the instructor late or never, so the learner must report pain in person. */
export function PainWarning(): ReactNode {
  const { t } = useTranslation('condition');
  return <Notice tone="error" icon="hand-left" message={t('painWarning')} />;
}
