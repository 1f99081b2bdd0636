import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenFrame } from '../components/ScreenFrame';

import { RecordDetailPane, type RecordDetailParams } from './RecordDetailPane';

export function RecordDetailScreen({ route }: StaticScreenProps<RecordDetailParams>): ReactNode {
  return (
    <ScreenFrame>
      {/* A notification banner can change the parameters of the open screen. */}
      <RecordDetailPane key={route.params.recordId} {...route.params} />
    </ScreenFrame>
  );
}
