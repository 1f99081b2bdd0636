import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { addDays, formatLongDate, getToday } from './dates';

const POLL_INTERVAL_MS = 60_000;

/** Calls `onChange` every minute and when the app resumes. */
export function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The current local date, updated after midnight and when the app resumes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** Returns a function that formats a local date as "Today", "Yesterday" or with `formatDate`. */
export function useDayFormatter(formatDate = formatLongDate): (localDate: string) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (localDate) => {
    if (localDate === today) return t('today');
    return localDate === addDays(today, -1) ? t('yesterday') : formatDate(localDate);
  };
}
