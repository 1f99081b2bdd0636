import { formatLocalDate, formatShortDate, formatTime } from './dates';
import { joinCaption } from './text';
import { useDayFormatter } from './useToday';

/** Returns a function that formats an instant as, for example, "Today · 14:05". */
export function useInstantFormatter(): (instant: string) => string {
  const formatDay = useDayFormatter(formatShortDate);
  return (instant) => joinCaption(formatDay(formatLocalDate(instant)), formatTime(instant));
}
