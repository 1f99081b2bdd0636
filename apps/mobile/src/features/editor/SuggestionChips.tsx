import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Phase } from '../../api/generated/endpoints.schemas';
import { ChipScroller } from '../../components/ChipScroller';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RecordDraft } from '../../state/drafts';
import { findLastTextEntry } from '../../state/records/localEntry';
import { findLastText } from '../../state/records/localRecord';
import { useSkillsById } from '../../state/skills';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { appendText, setEntryText } from './draft';
import type { DraftProps } from './useDraftEditor';

/** A feel cue has no full stop, so it would run into the next suggestion. */
function terminateSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** Reverts `appendText`, with the space that it inserted. */
function removeText(draft: RecordDraft, phase: Phase, text: string): RecordDraft {
  const entry = findLastTextEntry(draft.entries, phase);
  if (!entry) return draft;
  const removedText = entry.text.includes(` ${text}`) ? ` ${text}` : text;
  return setEntryText(draft, entry.id, entry.text.replace(removedText, '').trim());
}

/** The skill's feel cues and key points, which fill in a phase without the keyboard. */
export function SuggestionChips(props: DraftProps & { phase: Phase }): ReactNode {
  const { draft, updateDraft, phase } = props;
  const { t } = useTranslation(['editor', 'common']);
  const skillsById = useSkillsById();
  const skill = draft.skillId === null ? undefined : skillsById.get(draft.skillId);
  if (!skill || phase === 'attempt') return null;

  const keyPoints = skill.keyPoints.map((keyPoint) =>
    phase === 'after' ? t('nextTime', { keyPoint }) : keyPoint,
  );
  const phaseText = findLastText(draft, phase) ?? '';
  return (
    <ChipScroller role="group" aria-label={t('suggestions', { phase: t(`common:phase.${phase}`) })}>
      {[...skill.feelCues, ...keyPoints].map((suggestion) => {
        const sentence = terminateSentence(suggestion);
        const isUsed = phaseText.includes(sentence);
        const toggleText = isUsed ? removeText : appendText;
        return (
          <Touchable
            key={suggestion}
            role="checkbox"
            aria-label={suggestion}
            aria-checked={isUsed}
            onPress={() => updateDraft(toggleText(draft, phase, sentence))}
            style={[styles.chip, isUsed && styles.usedChip]}
          >
            <Icon name={isUsed ? 'checkmark' : 'add'} size={18} color={colors.primaryLight} />
            <Text variant="label" numberOfLines={2}>
              {suggestion}
            </Text>
          </Touchable>
        );
      })}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 320,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  usedChip: { backgroundColor: colors.containerHighest },
});
