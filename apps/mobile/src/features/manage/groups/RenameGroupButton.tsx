import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renameGroup } from '../../../api/generated/endpoints';
import type { GroupSummary } from '../../../api/generated/endpoints.schemas';
import type { BottomSheetHandle } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';

import { GroupNameSheet } from './GroupNameSheet';

export function RenameGroupButton({ group }: { group: GroupSummary }): ReactNode {
  const { t } = useTranslation('groups');
  const sheetRef = useRef<BottomSheetHandle>(null);
  // Until it is edited, the field follows a refetched `group`.
  const [editedName, setEditedName] = useState<string>();
  const name = editedName ?? group.name;
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('rename')}
        onPress={() => sheetRef.current?.open()}
      />
      <GroupNameSheet
        ref={sheetRef}
        title={t('rename')}
        submitLabel={t('saveName')}
        name={name}
        onChangeName={setEditedName}
        sendRequest={(api) => renameGroup(group.id, { name }, api)}
        onSaved={() => setEditedName(undefined)}
      />
    </>
  );
}
