import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import type { LearnerProgress, SkillResponse } from '../../api/generated/endpoints.schemas';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useBottomPadding } from '../../components/ScreenFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

import { type CellSubject, GridCell } from './GridCell';
import { GridColumn, GridLine, useMinGridWidth } from './GridLayout';
import { RevertDialog } from './RevertDialog';
import { SelectionBar } from './SelectionBar';
import { SkillHeader } from './SkillHeader';
import { createCellSelection } from './selection';

interface ProgressGridProps {
  learners: LearnerProgress[];
  skills: SkillResponse[];
  refetch: () => Promise<unknown>;
}

/** Learners by skills. The skill headers and the learners' names stay fixed while it scrolls. */
export function ProgressGrid({ learners, skills, refetch }: ProgressGridProps): ReactNode {
  const { t } = useTranslation('progressGrid');
  const bottomPadding = useBottomPadding();
  const minWidth = useMinGridWidth(skills.length);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selection] = useState(createCellSelection);
  const [revertSubject, setRevertSubject] = useState<CellSubject>();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  function renderLine(
    heading: ReactNode,
    renderCell: (skill: SkillResponse) => ReactNode,
  ): ReactElement {
    return (
      <GridLine scrollX={scrollX} heading={heading}>
        {skills.map((skill) => (
          <GridColumn key={skill.id}>{renderCell(skill)}</GridColumn>
        ))}
      </GridLine>
    );
  }

  function renderLearner({ item: learner }: { item: LearnerProgress }): ReactElement {
    const name = (
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {learner.displayName}
      </Text>
    );
    return renderLine(name, (skill) => (
      <GridCell learner={learner} skill={skill} selection={selection} onRevert={setRevertSubject} />
    ));
  }

  const hint = (
    <Text variant="tabLabel" tone="secondary" maxFontSizeMultiplier={1.1}>
      {t('hint')}
    </Text>
  );
  return (
    <>
      <Stack grow onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
        <Animated.ScrollView horizontal bounces={false} onScroll={handleScroll}>
          <View style={{ width: Math.max(minWidth, viewportWidth) }}>
            {renderLine(hint, (skill) => (
              <SkillHeader skill={skill} learners={learners} selection={selection} />
            ))}
            <FlashList
              data={learners}
              renderItem={renderLearner}
              keyExtractor={(learner) => learner.id}
              refreshControl={<PullToRefresh refetch={refetch} />}
              contentContainerStyle={{ paddingBottom: bottomPadding }}
            />
          </View>
        </Animated.ScrollView>
      </Stack>
      <SelectionBar selection={selection} />
      {revertSubject && (
        <RevertDialog {...revertSubject} onClose={() => setRevertSubject(undefined)} />
      )}
    </>
  );
}
