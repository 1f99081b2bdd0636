import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '../../../api/errors';
import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOGIN_ID_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '../../../api/limits';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { DiscardConfirmation } from '../DiscardConfirmation';

import { AccessFields } from './AccessFields';
import { type AccountFormValues, buildAccountSchema } from './accountSchema';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

function isLoginIdTaken(error: Error | null): boolean {
  return getFailureCode(error) === 'login_id_taken';
}

interface AccountEditorProps {
  /** Omitted for a new account. */
  user?: UserResponse;
  save: UseMutationResult<unknown, Error, AccountFormValues>;
}

export function AccountEditor({ user, save }: AccountEditorProps): ReactNode {
  const { t } = useTranslation(['accounts', 'auth']);
  const { t: translateError } = useTranslation('errors');
  const { control, handleSubmit, formState, setError, setFocus } = useForm<AccountFormValues>({
    resolver: zodResolver(buildAccountSchema(t)),
    // Untouched fields follow a refetched `user`, so that saving does not restore cached values.
    resetOptions: { keepDirtyValues: true },
    values: {
      displayName: user?.displayName ?? '',
      loginId: user?.loginId ?? '',
      role: user?.role ?? 'learner',
      groupIds: user?.groups.map((group) => group.id) ?? [],
      password: '',
    },
  });

  function handleSaveError(error: Error): void {
    if (!isLoginIdTaken(error)) return;
    setError('loginId', { message: translateError('login_id_taken') }, { shouldFocus: true });
  }

  const footer = (
    <>
      {!isLoginIdTaken(save.error) && <ErrorNotice error={save.error} />}
      <Button
        label={t(user ? 'save' : 'create')}
        isLoading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values, { onError: handleSaveError }))}
      />
    </>
  );

  const identityFields = (
    <>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        autoCapitalize="words"
        control={control}
        name="displayName"
        label={t('name')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('loginId')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="loginId"
        label={t('loginId')}
        maxLength={MAX_LOGIN_ID_LENGTH}
      />
      {!user && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="password"
          label={t('password')}
          placeholder={t('passwordHint')}
          maxLength={MAX_PASSWORD_LENGTH}
        />
      )}
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StackHeader isEditor title={t(user ? 'editTitle' : 'newTitle')} />
      <Columns start={identityFields} end={<AccessFields control={control} user={user} />} />
      <DiscardConfirmation hasUnsavedInput={formState.isDirty && !save.isSuccess} />
    </ScrollScreen>
  );
}
