import type { ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { SkeletonBlock, SkeletonFrame } from '../../components/SkeletonBlocks';
import { useLayout } from '../../lib/useLayout';

export function QuestionSkeleton(): ReactNode {
  const { isWideLandscape, isShort } = useLayout();
  return (
    <SkeletonFrame>
      <Columns
        isSideBySide={isWideLandscape}
        start={
          <>
            <SkeletonBlock shape="card" />
            {isWideLandscape && !isShort && <SkeletonBlock shape="largeCard" />}
          </>
        }
        end={
          <>
            <SkeletonBlock shape="row" />
            <SkeletonBlock shape="row" />
            <SkeletonBlock shape="row" />
          </>
        }
      />
    </SkeletonFrame>
  );
}
