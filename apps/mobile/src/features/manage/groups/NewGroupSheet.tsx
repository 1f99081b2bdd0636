import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createGroup } from '../../../api/generated/endpoints';
import { Checkbox } from '../../../components/Checkbox';
import { useAccount } from '../../../state/account';

import { GroupNameSheet, type SheetRef } from './GroupNameSheet';

interface NewGroupSheetProps {
  ref: SheetRef;
  onCreated: (groupId: string) => void;
}

export function NewGroupSheet({ ref, onCreated }: NewGroupSheetProps): ReactNode {
  const { t } = useTranslation('groups');
  const { userId } = useAccount();
  const [name, setName] = useState('');
  const [isInstructor, setIsInstructor] = useState(true);
  return (
    <GroupNameSheet
      ref={ref}
      title={t('newTitle')}
      submitLabel={t('create')}
      name={name}
      onChangeName={setName}
      sendRequest={(api) => createGroup({ name, instructorIds: isInstructor ? [userId] : [] }, api)}
      onSaved={(group) => {
        setName('');
        onCreated(group.id);
      }}
    >
      <Checkbox label={t('instructGroup')} isChecked={isInstructor} onChange={setIsInstructor} />
    </GroupNameSheet>
  );
}
