import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importRoster, previewRoster } from '../../../api/generated/endpoints';
import type { RosterRequest, SignInCardBatch } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAccount } from '../../../state/account';
import { sizes } from '../../../theme/tokens';
import { DiscardConfirmation } from '../DiscardConfirmation';
import { SignInCards } from '../cards/SignInCards';
import { extendTimeout, useManageMutation } from '../queries';

import { RosterPreviewStep } from './RosterPreviewStep';
import { RosterSourceStep } from './RosterSourceStep';
import { buildRosterRequest, isSourceEmpty, type RosterSource } from './rosterSource';

function ResultStep({ batch, onDone }: { batch: SignInCardBatch; onDone: () => void }): ReactNode {
  const { t } = useTranslation(['roster', 'cards']);
  const overline = t('step', { step: 3 });
  if (batch.cards.length > 0) {
    return <SignInCards batch={batch} overline={overline} onDone={onDone} />;
  }
  return (
    <ScrollScreen
      maxWidth={sizes.readingWidth}
      footer={<Button label={t('cards:done')} onPress={onDone} />}
    >
      <StackHeader isEditor title={t('title')} overline={overline} />
      <StatusMessage
        illustration="handspring"
        title={t('noNewAccountsTitle')}
        message={t('noNewAccountsMessage')}
      />
    </ScrollScreen>
  );
}

interface RosterImportProps {
  /** The group for rows without one. */
  initialGroupName?: string;
  onDone: () => void;
}

/** Three steps: choose a roster, check its preview, print the new accounts' cards. */
export function RosterImport({ initialGroupName = '', onDone }: RosterImportProps): ReactNode {
  const { api } = useAccount();
  const [source, setSource] = useState<RosterSource>({ text: '', groupName: initialGroupName });
  const check = useMutation({
    async mutationFn() {
      const request = await buildRosterRequest(source);
      return { request, preview: await previewRoster(request, api) };
    },
  });
  const save = useManageMutation((client, request: RosterRequest) =>
    importRoster(request, extendTimeout(client)),
  );

  function changeSource(change: Partial<RosterSource>): void {
    setSource((previousSource) => ({ ...previousSource, ...change }));
    check.reset();
  }

  function returnToSource(): void {
    // A picked file is a copy, so it must be picked again after the original is corrected.
    const hasRowErrors = check.data?.preview.rows.some(({ errors }) => errors.length > 0);
    changeSource(hasRowErrors ? { file: undefined } : {});
    save.reset();
  }

  if (save.data) return <ResultStep batch={save.data} onDone={onDone} />;
  if (check.data) return <RosterPreviewStep {...check.data} save={save} onBack={returnToSource} />;
  return (
    <>
      <RosterSourceStep source={source} onChange={changeSource} check={check} />
      <DiscardConfirmation hasUnsavedInput={!isSourceEmpty(source)} />
    </>
  );
}
