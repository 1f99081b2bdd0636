import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ProgressState, SkillResponse } from '../../api/generated/endpoints.schemas';
import { GridRow } from '../../components/GridRow';
import { ProgressBadge } from '../../components/ProgressBadge';
import { formatSkillCaption } from '../../components/SkillRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { splitIntoChunks } from '../../lib/collections';
import { useLayout } from '../../lib/useLayout';
import { useSkillProgress } from '../../state/skills';
import { colors, radii, spacing } from '../../theme/tokens';

import { SkillList, type SkillListProps } from './SkillList';

/** The window width that each column needs at a font scale of 1. */
const WINDOW_WIDTH_PER_COLUMN = 256;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

interface SkillTileProps {
  skill: SkillResponse;
  isApparatusShown: boolean | undefined;
  progressState: ProgressState | undefined;
  onPress: () => void;
}

function SkillTile({ skill, isApparatusShown, progressState, onPress }: SkillTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Image
        source={skill.clip.posterUrl}
        // Offline, only the thumbnails are certain to be cached.
        placeholder={skill.clip.thumbnailUrl}
        placeholderContentFit="contain"
        cachePolicy="memory-disk"
        accessibilityLabel=""
        style={styles.poster}
      />
      <Stack gap="xs" justify="space-between" style={styles.caption}>
        <Text variant="bodyStrong">{skill.name}</Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" tone="secondary">
            {formatSkillCaption(t, skill, isApparatusShown)}
          </Text>
          <ProgressBadge state={progressState} />
        </Row>
      </Stack>
    </Touchable>
  );
}

export function useSkillColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  if (!useLayout().isWide) return 1;
  const fittingCount = Math.floor(width / fontScale / WINDOW_WIDTH_PER_COLUMN);
  return Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, fittingCount));
}

/** Tiles on a wide screen, otherwise a `SkillList`. */
export function SkillGrid(props: SkillListProps): ReactNode {
  const { skills, isApparatusShown, onOpenSkill } = props;
  const getProgressState = useSkillProgress();
  const columnCount = useSkillColumnCount();
  if (columnCount === 1) return <SkillList {...props} />;
  return splitIntoChunks(skills, columnCount).map((rowSkills, rowIndex) => (
    <GridRow key={rowIndex} columnCount={columnCount}>
      {rowSkills.map((skill) => (
        <SkillTile
          key={skill.id}
          skill={skill}
          isApparatusShown={isApparatusShown}
          progressState={getProgressState(skill.id)}
          onPress={() => onOpenSkill(skill.id)}
        />
      ))}
    </GridRow>
  ));
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: radii.input - radii.thumbnail,
    borderRadius: radii.input,
    backgroundColor: colors.container,
  },
  poster: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  caption: { flexGrow: 1, padding: spacing.sm, paddingBottom: spacing.xs },
});
