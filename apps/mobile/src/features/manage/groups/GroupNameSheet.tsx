import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '../../../api/errors';
import { MAX_GROUP_NAME_LENGTH } from '../../../api/limits';
import type { ApiClient } from '../../../api/sendRequest';
import { BottomSheet, type BottomSheetHandle } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { countCharacters } from '../../../lib/text';
import { useManageMutation } from '../queries';

export type SheetRef = RefObject<BottomSheetHandle | null>;

interface GroupNameSheetProps<Result> {
  ref: SheetRef;
  title: string;
  fieldLabel?: string;
  submitLabel: string;
  name: string;
  onChangeName: (name: string) => void;
  /** Blocks submission while it is set. */
  validationMessage?: string;
  sendRequest: (api: ApiClient) => Promise<Result>;
  /** Called once the sheet has closed, so it may navigate. */
  onSaved?: (result: Result) => void;
  /** Shown under the name field. */
  children?: ReactNode;
}

/** A sheet that sends one request with a group name. */
export function GroupNameSheet<Result>({ ref, ...props }: GroupNameSheetProps<Result>): ReactNode {
  const { title, name, validationMessage } = props;
  const { t } = useTranslation(['groups', 'errors']);
  const [isNameMissing, setIsNameMissing] = useState(false);
  const savedRef = useRef<{ result: Result }>(null);
  const save = useManageMutation<Result>(props.sendRequest, (result) => {
    savedRef.current = { result };
    ref.current?.close();
  });

  function clearErrors(): void {
    setIsNameMissing(false);
    if (save.isError) save.reset();
  }

  function submitName(): void {
    const length = countCharacters(name);
    setIsNameMissing(length === 0);
    const isValid = length > 0 && length <= MAX_GROUP_NAME_LENGTH && !validationMessage;
    if (isValid && !save.isPending) save.mutate();
  }

  function handleClose(): void {
    if (savedRef.current) props.onSaved?.(savedRef.current.result);
    savedRef.current = null;
    clearErrors();
  }

  function getErrorMessage(): string | undefined {
    if (save.error) return t(`errors:${getFailureCode(save.error)}`);
    return isNameMissing ? t('nameMissing') : validationMessage;
  }

  return (
    <BottomSheet
      ref={ref}
      title={title}
      onClose={handleClose}
      footer={<Button label={props.submitLabel} isLoading={save.isPending} onPress={submitName} />}
    >
      <TextField
        label={props.fieldLabel ?? t('name')}
        placeholder={t('nameHint')}
        value={name}
        maxLength={MAX_GROUP_NAME_LENGTH}
        errorMessage={getErrorMessage()}
        returnKeyType="done"
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          clearErrors();
          props.onChangeName(text);
        }}
      />
      {props.children}
    </BottomSheet>
  );
}
