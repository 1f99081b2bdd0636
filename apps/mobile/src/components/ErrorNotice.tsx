import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getFailureCode } from '../api/errors';

import { Notice } from './Notice';

/** Explains a failed action in the user's words. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('errors');
  const message = error ? t(getFailureCode(error)) : undefined;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice tone="error" icon="alert-circle" message={message} />;
}
