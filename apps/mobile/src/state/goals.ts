import type { GoalResponse } from '../api/generated/endpoints.schemas';

export function isOverdue({ state, targetDate }: GoalResponse, today: string): boolean {
  return state === 'open' && targetDate !== null && targetDate < today;
}
