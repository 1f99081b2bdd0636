import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GroupSummary } from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { GroupPicker } from '../components/GroupPicker';
import { IconButton } from '../components/IconButton';
import { QueryBoundary } from '../components/QueryBoundary';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollPane } from '../components/ScrollScreen';
import { Row, Stack } from '../components/Stack';
import { TitleHeader } from '../components/TitleHeader';
import { EmptyGroupMessage } from '../features/manage/groups/EmptyGroupMessage';
import { GridSkeleton } from '../features/progressGrid/GridSkeleton';
import { ProgressGrid } from '../features/progressGrid/ProgressGrid';
import { TaskGroupPicker } from '../features/progressGrid/TaskGroupPicker';
import { findMostPractisedTaskGroup } from '../features/progressGrid/taskGroups';
import { useGroupProgress } from '../features/progressGrid/useGroupProgress';
import { useLayout } from '../lib/useLayout';
import { useSelectedGroup } from '../state/instructor/useSelectedGroup';
import { useSkills } from '../state/skills';
import { spacing } from '../theme/tokens';

import { NoGroupScreen } from './NoGroupScreen';

function ProgressHeader(props: { group: GroupSummary; children: ReactNode }): ReactNode {
  const { group, children } = props;
  const { t } = useTranslation(['progressGrid', 'report']);
  const navigation = useNavigation();
  const { isWide, isLargeText, isShortLandscape: isSingleRow } = useLayout();
  const reportAction = {
    icon: 'share-outline',
    label: t('report:title'),
    onPress: () => navigation.navigate('TermReport', { group }),
  } as const;
  const reportButton =
    isLargeText || isSingleRow ? (
      <IconButton {...reportAction} />
    ) : (
      <Button isCompact variant="container" {...reportAction} />
    );
  // The pickers keep their position in the element tree, so rotation leaves their sheet open.
  return (
    <Stack gap="sm" style={[styles.header, isSingleRow && styles.singleRowHeader]}>
      <Stack grow={isSingleRow}>
        <TitleHeader
          variant={isWide && !isSingleRow ? 'screenTitle' : 'compactTitle'}
          overline={group.name}
          maxLineCount={isLargeText || isSingleRow ? 1 : 2}
          title={t('title')}
          actions={!isSingleRow && reportButton}
        />
      </Stack>
      <Row gap="xl" style={isSingleRow && styles.singleRowPickers}>
        {children}
      </Row>
      {isSingleRow && reportButton}
    </Stack>
  );
}

function GroupProgress({ group }: { group: GroupSummary }): ReactNode {
  const { isWide, isShortLandscape } = useLayout();
  const { groups, selectGroup } = useSelectedGroup();
  const curriculum = useSkills();
  const progress = useGroupProgress(group.id);
  const { data: skills = [] } = curriculum;
  const { data: learners = [] } = progress;
  const [selectedTaskGroup, setSelectedTaskGroup] = useState<string>();

  // The default is stored, so that the grid does not switch when the progress changes.
  const taskGroup =
    selectedTaskGroup ?? (progress.data && findMostPractisedTaskGroup(skills, learners));
  if (taskGroup !== selectedTaskGroup) setSelectedTaskGroup(taskGroup);

  // On a phone the grid needs the height, so the group is chosen in the sheet once there is one.
  const isGroupPickerInSheet = taskGroup !== undefined && (!isWide || isShortLandscape);
  const groupPicker = <GroupPicker groups={groups} selectedId={group.id} onSelect={selectGroup} />;

  return (
    <ScreenFrame>
      <ProgressHeader group={group}>
        {taskGroup !== undefined && (
          <TaskGroupPicker skills={skills} value={taskGroup} onSelect={setSelectedTaskGroup}>
            {isGroupPickerInSheet && groupPicker}
          </TaskGroupPicker>
        )}
        {!isGroupPickerInSheet && groupPicker}
      </ProgressHeader>
      {taskGroup !== undefined && learners.length > 0 ? (
        <ProgressGrid
          key={group.id + taskGroup}
          learners={learners}
          skills={skills.filter((skill) => skill.taskGroup === taskGroup)}
          refetch={progress.refetch}
        />
      ) : (
        <ScrollPane refetch={progress.refetch}>
          <QueryBoundary<unknown>
            query={progress.data ? curriculum : progress}
            skeleton={<GridSkeleton />}
          >
            {() => <EmptyGroupMessage groupName={group.name} />}
          </QueryBoundary>
        </ScrollPane>
      )}
    </ScreenFrame>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation('progressGrid');
  const { group } = useSelectedGroup();
  return group ? <GroupProgress group={group} /> : <NoGroupScreen title={t('title')} />;
}

const styles = StyleSheet.create({
  header: { padding: spacing.xl, paddingBottom: spacing.md },
  singleRowHeader: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  singleRowPickers: { maxWidth: '55%' },
});
