import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_NAME_LENGTH } from '../../../api/limits';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { NavigationRow } from '../../../components/NavigationRow';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { TextField } from '../../../components/TextField';
import { Thumbnail } from '../../../components/Thumbnail';
import { useDevice } from '../../../device/DeviceServices';
import { countCharacters } from '../../../lib/text';
import { GroupSuggestions } from '../groups/GroupSuggestions';

import { RosterFormatCard } from './RosterFormatCard';
import { isSourceEmpty, isSourceTooLarge, type RosterSource } from './rosterSource';

interface SourceProps {
  source: RosterSource;
  onChange: (change: Partial<RosterSource>) => void;
}

function ContentFields({ source: { file, text }, onChange }: SourceProps): ReactNode {
  const { t } = useTranslation('roster');
  const { documents } = useDevice();
  const pickFile = useMutation({
    mutationFn: () => documents.pickFile(),
    onSuccess: (pickedFile) => onChange({ file: pickedFile }),
  });

  if (file) {
    return (
      <ListRow
        title={file.name}
        leading={<Thumbnail icon="document-text-outline" />}
        trailing={
          <IconButton
            variant="secondary"
            icon="close"
            label={t('removeFile')}
            onPress={() => onChange({ file: undefined })}
          />
        }
      />
    );
  }
  return (
    <>
      <NavigationRow
        icon="folder-open-outline"
        title={t('chooseFile')}
        subtitle={t('chooseFileHint')}
        onPress={pickFile.mutate}
      />
      <ErrorNotice error={pickFile.error} />
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label={t('pasteLabel')}
        placeholder={t('pasteHint')}
        value={text}
        onChangeText={(newText) => onChange({ text: newText })}
      />
    </>
  );
}

interface RosterSourceStepProps extends SourceProps {
  check: UseMutationResult<unknown, Error, void>;
}

export function RosterSourceStep({ source, onChange, check }: RosterSourceStepProps): ReactNode {
  const { t } = useTranslation(['roster', 'groups', 'errors']);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitSource(): void {
    setIsSubmitted(true);
    const isGroupNameValid = countCharacters(source.groupName) <= MAX_GROUP_NAME_LENGTH;
    if (isGroupNameValid && !isSourceEmpty(source) && !isSourceTooLarge(source)) check.mutate();
  }

  const footer = (
    <>
      {isSubmitted && isSourceEmpty(source) && <FieldError message={t('sourceMissing')} />}
      {isSourceTooLarge(source) && <FieldError message={t('errors:roster_too_large')} />}
      <ErrorNotice error={check.error} />
      <Button label={t('check')} isLoading={check.isPending} onPress={submitSource} />
    </>
  );

  const fields = (
    <>
      <ContentFields source={source} onChange={onChange} />
      <TextField
        label={t('defaultGroup')}
        placeholder={t('groups:nameHint')}
        value={source.groupName}
        maxLength={MAX_GROUP_NAME_LENGTH}
        onChangeText={(groupName) => onChange({ groupName })}
      />
      <GroupSuggestions
        typedName={source.groupName}
        onSelect={(groupName) => onChange({ groupName })}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StackHeader isEditor title={t('title')} overline={t('step', { step: 1 })} />
      <Columns start={<RosterFormatCard />} end={fields} />
    </ScrollScreen>
  );
}
