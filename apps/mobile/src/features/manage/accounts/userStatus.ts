import type { UserStatus, UserSummary } from '../../../api/generated/endpoints.schemas';

export function getUserStatus(user: UserSummary): UserStatus {
  if (!user.active) return 'disabled';
  return user.mustChangePassword ? 'pending' : 'active';
}
