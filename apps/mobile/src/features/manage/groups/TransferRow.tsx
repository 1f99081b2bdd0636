import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { transferLearners } from '../../../api/generated/endpoints';
import type { GroupDetail } from '../../../api/generated/endpoints.schemas';
import type { ApiClient } from '../../../api/sendRequest';
import type { BottomSheetHandle } from '../../../components/BottomSheet';
import { Checkbox } from '../../../components/Checkbox';
import { NavigationRow } from '../../../components/NavigationRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useCurrentGroups } from '../queries';

import { GroupNameSheet } from './GroupNameSheet';
import { GroupSuggestions } from './GroupSuggestions';

/** The server compares group names without case, width or spaces. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export function TransferRow({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useTranslation('groups');
  const showToast = useToast();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const [targetName, setTargetName] = useState('');
  const [shouldArchiveSource, setShouldArchiveSource] = useState(true);
  const existingTarget = useCurrentGroups().data?.find(
    ({ name }) => normalizeName(name) === normalizeName(targetName),
  );
  const isOwnName = existingTarget?.id === group.id;
  const mergedCount = isOwnName ? 0 : (existingTarget?.learnerCount ?? 0);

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
        {mergedCount > 0 && (
          <Notice
            tone="warning"
            icon="warning"
            message={t('mergeNotice', { count: mergedCount })}
          />
        )}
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
