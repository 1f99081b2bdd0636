import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import { Chip } from '../../components/Chip';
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
import { spacing } from '../../theme/tokens';

import { ComparePane, LearnerVideoPane } from './ComparePane';
import { createLinkedPlayback } from './linkedPlayback';

/** Relative to the window width. Taller panes side by side would only add empty space. */
const MAX_PANE_HEIGHT_RATIO = 0.6;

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
  const { width } = useWindowDimensions();
  const { isWide, isLandscape } = useLayout();
  const isSideBySide = isWide || isLandscape;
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
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('reference')}
          showsHorizontalScrollIndicator={false}
          style={styles.references}
          contentContainerStyle={styles.referencesContent}
        >
          {references.map((option) => (
            <Chip
              key={option.mediaId ?? 'model'}
              role="radio"
              label={option.label}
              isSelected={option.mediaId === reference.mediaId}
              onPress={() => selectReference(option)}
            />
          ))}
        </ScrollView>
      )}
      <Stack
        gap="sm"
        style={[
          styles.panes,
          isSideBySide && { flexDirection: 'row', maxHeight: width * MAX_PANE_HEIGHT_RATIO },
        ]}
      >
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
        <TransportControls transport={linkedPlayback}>
          {reference.mediaId === undefined && modelView.controls}
        </TransportControls>
        <Text variant="label" tone="secondary" align="center">
          {t('hint')}
        </Text>
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  references: { flexGrow: 0, marginHorizontal: -spacing.xl },
  referencesContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  panes: { flexGrow: 1 },
  controls: { width: '100%', maxWidth: 560, alignSelf: 'center' },
});
