import type { UseMutationResult } from '@tanstack/react-query';

import { createUser, updateUser } from '../../../api/generated/endpoints';
import type { SignInCardBatch, UserResponse } from '../../../api/generated/endpoints.schemas';
import { useManageMutation } from '../queries';

import type { AccountFormValues } from './accountSchema';

type FormMutation<Result> = UseMutationResult<Result, Error, AccountFormValues>;

export function useCreateUser(): FormMutation<SignInCardBatch> {
  return useManageMutation((api, values: AccountFormValues) =>
    createUser({ ...values, password: values.password || null }, api),
  );
}

export function useUpdateUser(userId: string): FormMutation<UserResponse> {
  return useManageMutation((api, { displayName, loginId, role, groupIds }: AccountFormValues) =>
    updateUser(userId, { displayName, loginId, role, groupIds }, api),
  );
}
