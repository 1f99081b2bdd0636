import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryKind, Phase } from '../../api/generated/endpoints.schemas';
import { MAX_DURATION_SEC_BY_KIND } from '../../api/limits';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { ICON_BY_MEDIA_KIND } from '../../components/media/ClipPlayer';
import type { LocalEntry } from '../../state/records/localEntry';

import { isBlankEntry } from './draft';

const ICON_BY_KIND = { text: 'text', ...ICON_BY_MEDIA_KIND } as const;

interface AddEntryButtonsProps {
  phase: Phase;
  /** The entries that `phase` has. */
  entries: LocalEntry[];
  onAdd: (kind: EntryKind) => void;
}

export function AddEntryButtons({ phase, entries, onAdd }: AddEntryButtonsProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const isVideoProminent = phase === 'attempt' && !entries.some(({ kind }) => kind === 'video');

  function renderButton(kind: EntryKind): ReactNode {
    return (
      <Button
        grow
        isCompact
        variant="secondary"
        icon={ICON_BY_KIND[kind]}
        label={t(`entryKind.${kind}`)}
        accessibilityLabel={t(`addEntry.${kind}`, { phase: t(`common:phase.${phase}`) })}
        onPress={() => onAdd(kind)}
      />
    );
  }

  return (
    <>
      {isVideoProminent && (
        <Touchable onPress={() => onAdd('video')}>
          <Row>
            <Thumbnail icon="videocam" />
            <Stack grow gap="none">
              <Text variant="bodyStrong">{t('filmAttempt')}</Text>
              <Text variant="caption" tone="secondary">
                {t('filmAttemptHint', { seconds: MAX_DURATION_SEC_BY_KIND.video })}
              </Text>
            </Stack>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Touchable>
      )}
      <Row wrap gap="sm">
        {!entries.some(isBlankEntry) && renderButton('text')}
        {renderButton('audio')}
        {!isVideoProminent && renderButton('video')}
      </Row>
    </>
  );
}
