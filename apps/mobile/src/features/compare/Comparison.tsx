import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Stack } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TransportControls } from '../../components/player/TransportControls';
import { useModelView } from '../../components/player/useModelView';
import { usePauseOnBlur } from '../../components/player/usePlayback';
import { formatShortDate, formatTime } from '../../lib/dates';
import { useLayout } from '../../lib/useLayout';
import { useDayFormatter } from '../../lib/useToday';
import { useModelVideoUri } from '../../state/media/modelVideos';
import { useOwnRecords } from '../../state/records/useOwnRecords';

import { ComparePane, LearnerVideoPane } from './ComparePane';
import { createLinkedPlayback } from './linkedPlayback';

interface Reference {
  /** Undefined for the model video. */
  mediaId?: string;
  label: string;
}

/** The model, then the user's other videos of the skill, newest first. */
function useReferences(skillId: string, comparedMediaId: string): Reference[] {
  const { t } = useTranslation('compare');
  const formatDay = useDayFormatter(formatShortDate);
  const filters = useMemo(() => ({ skillId }), [skillId]);
  const { data: records = [] } = useOwnRecords(filters);
  const attempts = records.flatMap(({ entries, localDate, practicedAt }) => {
    const label = t('ownAttempt', { day: formatDay(localDate), time: formatTime(practicedAt) });
    return entries.flatMap((entry) =>
      entry.kind === 'video' && entry.mediaId !== comparedMediaId
        ? { mediaId: entry.mediaId, label }
        : [],
    );
  });
  return [{ label: t('model') }, ...attempts];
}

interface ComparisonProps {
  skill: SkillResponse;
  mediaId: string;
}

export function Comparison({ skill, mediaId }: ComparisonProps): ReactNode {
  const { t } = useTranslation('compare');
  const { isLandscape } = useLayout();
  const [linkedPlayback] = useState(createLinkedPlayback);
  usePauseOnBlur(linkedPlayback);
  const modelView = useModelView(skill);
  const modelUri = useModelVideoUri(modelView.url);
  const references = useReferences(skill.id, mediaId);
  const [reference, setReference] = useState<Reference>({ label: t('model') });
  const referenceProps = { linkedPlayback, side: 'reference', label: reference.label } as const;

  function selectReference(option: Reference): void {
    const state = linkedPlayback.getState();
    state.alignVideo(state.reference, 0);
    setReference(option);
  }

  return (
    <ScrollScreen>
      <StackHeader isEditor overline={skill.name} title={t('title')} />
      {references.length > 1 && (
        <ChipScroller role="radiogroup" aria-label={t('reference')}>
          {references.map((option) => (
            <Chip
              key={option.mediaId ?? 'model'}
              role="radio"
              label={option.label}
              isSelected={option.mediaId === reference.mediaId}
              onPress={() => selectReference(option)}
            />
          ))}
        </ChipScroller>
      )}
      <Stack gap="sm" style={[styles.panes, isLandscape && styles.sideBySide]}>
        {reference.mediaId === undefined ? (
          <ComparePane {...referenceProps} uri={modelUri} isMirrored={modelView.isMirrored} />
        ) : (
          <LearnerVideoPane {...referenceProps} mediaId={reference.mediaId} />
        )}
        <LearnerVideoPane
          linkedPlayback={linkedPlayback}
          side="attempt"
          label={t('attempt')}
          mediaId={mediaId}
        />
      </Stack>
      <Stack gap="sm" style={styles.controls}>
        <TransportControls
          transport={linkedPlayback}
          extraControls={reference.mediaId === undefined && modelView.controls}
        />
        <Text variant="label" tone="secondary" align="center">
          {t('hint')}
        </Text>
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  controls: { width: '100%', maxWidth: 560, alignSelf: 'center' },
});
