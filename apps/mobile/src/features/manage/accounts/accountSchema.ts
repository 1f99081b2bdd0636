import type { TFunction } from 'i18next';
import { z } from 'zod';

import { Role } from '../../../api/generated/endpoints.schemas';
import {
  LOGIN_ID_PATTERN,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOGIN_ID_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../api/limits';
import { countCharacters } from '../../../lib/text';

export interface AccountFormValues {
  displayName: string;
  loginId: string;
  role: Role;
  groupIds: string[];
  /** Empty if the server generates the password. */
  password: string;
}

/** `TextField` shows the message for a value that is too long. */
export function buildAccountSchema(
  t: TFunction<['accounts', 'auth']>,
): z.ZodType<AccountFormValues, z.ZodTypeDef, AccountFormValues> {
  return z.object({
    displayName: z
      .string()
      .trim()
      .min(1, t('nameMissing'))
      .refine((name) => countCharacters(name) <= MAX_DISPLAY_NAME_LENGTH),
    loginId: z
      .string()
      .trim()
      .min(1, t('loginIdMissing'))
      .regex(LOGIN_ID_PATTERN, t('loginIdInvalid'))
      .refine((loginId) => countCharacters(loginId) <= MAX_LOGIN_ID_LENGTH),
    role: z.nativeEnum(Role),
    groupIds: z.array(z.string()),
    // Trimmed, because a space at either end would be invisible on the card.
    password: z
      .string()
      .trim()
      .refine(
        (password) => password === '' || countCharacters(password) >= MIN_PASSWORD_LENGTH,
        t('auth:passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
      )
      .refine((password) => countCharacters(password) <= MAX_PASSWORD_LENGTH),
  });
}
