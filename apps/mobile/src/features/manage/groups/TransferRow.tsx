import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { transferLearners } from '../../../api/generated/endpoints';
import type { GroupDetail } from '../../../api/generated/endpoints.schemas';
import type { ApiClient } from '../../../api/sendRequest';
import type { BottomSheetHandle } from '../../../components/BottomSheet';
import { Checkbox } from '../../../components/Checkbox';
import { NavigationRow } from '../../../components/NavigationRow';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';

import { GroupNameSheet } from './GroupNameSheet';
import { GroupSuggestions } from './GroupSuggestions';

export function TransferRow({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation('groups');
  const showToast = useToast();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const [targetName, setTargetName] = useState('');
  const [shouldArchiveSource, setShouldArchiveSource] = useState(true);
  const isOwnName = targetName.trim().toLowerCase() === group.name.toLowerCase();

  // The refetched group has no learners, which can unmount this row before `onSaved` would run.
  async function sendTransfer(api: ApiClient): Promise<void> {
    const target = await transferLearners(group.id, { targetName, shouldArchiveSource }, api);
    showToast(t('transferred', { group: target.name }));
  }

  return (
    <>
      <NavigationRow
        icon="school-outline"
        title={t('transfer')}
        subtitle={t('transferHint')}
        onPress={() => sheetRef.current?.open()}
      />
      <GroupNameSheet
        ref={sheetRef}
        title={t('transfer')}
        fieldLabel={t('transferTarget')}
        submitLabel={t('transferConfirm', { count: group.learnerCount })}
        maxHeight={560}
        name={targetName}
        onChangeName={setTargetName}
        validationMessage={isOwnName ? t('transferToSelf') : undefined}
        sendRequest={sendTransfer}
      >
        <GroupSuggestions
          typedName={targetName}
          excludedGroupId={group.id}
          onSelect={setTargetName}
        />
        <Text variant="label" tone="secondary">
          {t('transferHelp')}
        </Text>
        <Checkbox
          label={t('archiveAfterTransfer', { group: group.name })}
          isChecked={shouldArchiveSource}
          onChange={setShouldArchiveSource}
        />
      </GroupNameSheet>
    </>
  );
}
