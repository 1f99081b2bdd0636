import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../../api/generated/endpoints.schemas';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOGIN_ID_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '../../../api/limits';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { sizes } from '../../../theme/tokens';
import { DiscardConfirmation } from '../DiscardConfirmation';

import { AccessFields } from './AccessFields';
import { type AccountFormValues, buildAccountSchema } from './accountSchema';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface AccountEditorProps {
  /** Omitted for a new account. */
  user?: UserResponse;
  save: UseMutationResult<unknown, Error, AccountFormValues>;
}

export function AccountEditor({ user, save }: AccountEditorProps): ReactNode {
  const { t } = useTranslation(['accounts', 'auth']);
  const { control, handleSubmit, formState } = useForm<AccountFormValues>({
    resolver: zodResolver(buildAccountSchema(t)),
    defaultValues: {
      displayName: user?.displayName ?? '',
      loginId: user?.loginId ?? '',
      role: user?.role ?? 'learner',
      groupIds: user?.groups.map((group) => group.id) ?? [],
      password: '',
    },
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t(user ? 'save' : 'create')}
        isLoading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
    </>
  );

  return (
    <ScrollScreen maxWidth={sizes.readingWidth} footer={footer}>
      <StackHeader isEditor title={t(user ? 'editTitle' : 'newTitle')} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        autoCapitalize="words"
        control={control}
        name="displayName"
        label={t('name')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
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
      <AccessFields control={control} savedRole={user?.role} />
      <DiscardConfirmation hasUnsavedInput={formState.isDirty && !save.isSuccess} />
    </ScrollScreen>
  );
}
