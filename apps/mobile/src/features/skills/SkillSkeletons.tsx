import type { ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { GridRow } from '../../components/GridRow';
import { SkeletonBlock, SkeletonBlocks, SkeletonFrame } from '../../components/SkeletonBlocks';
import { useLayout } from '../../lib/useLayout';

import { useSkillColumnCount } from './SkillGrid';

const ROW_COUNT = 3;

function SkillGridBlocks(): ReactNode {
  const columnCount = useSkillColumnCount();
  const cells = Array.from({ length: columnCount }, (_, index) => (
    <SkeletonBlock key={index} shape={columnCount === 1 ? 'row' : 'tile'} />
  ));
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <GridRow key={index} columnCount={columnCount}>
      {cells}
    </GridRow>
  ));
}

export function SkillGridSkeleton(): ReactNode {
  return (
    <SkeletonFrame>
      <SkillGridBlocks />
    </SkeletonFrame>
  );
}

export function ApparatusSkillsSkeleton(): ReactNode {
  const { isWide } = useLayout();
  if (!isWide) return <SkeletonBlocks shapes={['largeCard', 'heading', 'row', 'row']} />;
  return (
    <SkeletonFrame>
      <Columns start={<SkeletonBlock shape="card" />} end={<SkeletonBlock shape="card" />} />
      <SkeletonBlock shape="row" />
      <SkeletonBlock shape="heading" />
      <SkillGridBlocks />
    </SkeletonFrame>
  );
}
