import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { changePassword } from '../../api/generated/endpoints';
import type { ChangePasswordRequest } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';
import { reloadProfile } from '../../state/profile';

export function useChangePassword(): UseMutationResult<void, Error, ChangePasswordRequest> {
  const account = useAccount();
  return useMutation({
    mutationFn: (request) => changePassword(request, account.api),
    onSuccess: () => reloadProfile(account),
  });
}
