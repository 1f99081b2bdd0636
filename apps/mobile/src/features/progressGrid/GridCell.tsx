import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { LearnerProgress, SkillResponse } from '../../api/generated/endpoints.schemas';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, controlColors, radii, sizes, statusColors } from '../../theme/tokens';

import { type CellSelection, getCellKey } from './selection';
import { getCellState } from './taskGroups';

const APPEARANCES = {
  notStarted: { icon: 'remove', background: colors.container, foreground: colors.textSecondary },
  practising: { icon: 'ellipsis-horizontal', ...statusColors.warning },
  achieved: { icon: 'ribbon', ...statusColors.success },
  selected: { icon: 'checkmark', ...controlColors.primary },
} as const;

export interface CellSubject {
  learner: LearnerProgress;
  skill: SkillResponse;
}

interface GridCellProps extends CellSubject {
  selection: CellSelection;
  onRevert: (subject: CellSubject) => void;
}

/** A checkbox until the skill is achieved, then a button that offers to revert it. */
export function GridCell({ learner, skill, selection, onRevert }: GridCellProps): ReactNode {
  const { t } = useTranslation(['progressGrid', 'common']);
  const cell = { learnerId: learner.id, skillId: skill.id };
  const state = getCellState(learner, skill.id);
  const isAchieved = state === 'achieved';
  const isSelected = useStore(selection, ({ cellsByKey }) => cellsByKey.has(getCellKey(cell)));
  const { icon, background, foreground } = APPEARANCES[isSelected ? 'selected' : state];
  const stateLabel = t(`common:progress.${state}`);
  return (
    <Touchable
      role={isAchieved ? 'button' : 'checkbox'}
      aria-checked={isAchieved ? undefined : isSelected}
      aria-label={t('cell', {
        name: learner.displayName,
        skillName: skill.name,
        state: stateLabel,
      })}
      onPress={() =>
        isAchieved ? onRevert({ learner, skill }) : selection.getState().toggleCells([cell])
      }
      style={[styles.cell, { backgroundColor: background }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      {state !== 'notStarted' && !isSelected && (
        <Text variant="tabLabel" color={foreground} maxFontSizeMultiplier={1.2}>
          {stateLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
