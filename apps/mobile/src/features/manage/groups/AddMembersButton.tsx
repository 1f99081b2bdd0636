import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addGroupMembers } from '../../../api/generated/endpoints';
import type { GroupSummary } from '../../../api/generated/endpoints.schemas';
import { BottomSheet, type BottomSheetHandle } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useManageMutation } from '../queries';

import { MemberCandidates } from './MemberCandidates';

interface AddMembersButtonProps {
  group: GroupSummary;
  isStaff: boolean;
}

export function AddMembersButton({ group, isStaff }: AddMembersButtonProps): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const shouldOpenEditorRef = useRef(false);
  const [userIds, setUserIds] = useState<string[]>([]);
  const addMembers = useManageMutation(
    (api) => addGroupMembers(group.id, { userIds }, api),
    () => {
      setUserIds([]);
      sheetRef.current?.close();
    },
  );
  const title = t(isStaff ? 'addInstructors' : 'addLearners');

  function openAccountEditor(): void {
    shouldOpenEditorRef.current = true;
    sheetRef.current?.close();
  }

  function handleClose(): void {
    if (shouldOpenEditorRef.current) navigation.navigate('NewAccount');
    shouldOpenEditorRef.current = false;
  }

  const footer = (
    <>
      <ErrorNotice error={addMembers.error} />
      <Button
        label={userIds.length > 0 ? t('addSelected', { count: userIds.length }) : t('add')}
        disabled={userIds.length === 0}
        isLoading={addMembers.isPending}
        onPress={() => addMembers.mutate()}
      />
    </>
  );

  return (
    <>
      <Button
        isCompact
        variant="container"
        icon="add"
        label={t('add')}
        accessibilityLabel={title}
        onPress={() => sheetRef.current?.open()}
      />
      <BottomSheet
        ref={sheetRef}
        title={title}
        overline={group.name}
        footer={footer}
        onClose={handleClose}
      >
        <MemberCandidates
          groupId={group.id}
          isStaff={isStaff}
          selectedIds={userIds}
          onChange={setUserIds}
          onCreateAccount={openAccountEditor}
        />
      </BottomSheet>
    </>
  );
}
