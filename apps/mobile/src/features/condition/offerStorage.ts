import { createAccountStorage } from '../../lib/jsonStorage';

const NAMESPACE = 'conditionCheck';
const KEY = 'lastOfferDate';

/** The local date on which the learner last answered or skipped the check on this device. */
export function loadLastOfferDate(userId: string): Promise<string | undefined> {
  return createAccountStorage<string>(userId, NAMESPACE).getItem(KEY);
}

export function saveLastOfferDate(userId: string, localDate: string): Promise<void> {
  const write = createAccountStorage<string>(userId, NAMESPACE).setItem(KEY, localDate);
  // On a full device the only effect is that the check is offered again.
  return write.catch(() => undefined);
}
