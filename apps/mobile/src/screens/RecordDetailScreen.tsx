import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenFrame } from '../components/ScreenFrame';

import { RecordDetailPane } from './RecordDetailPane';

export function RecordDetailScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <ScreenFrame>
      <RecordDetailPane recordId={route.params.recordId} />
    </ScreenFrame>
  );
}
