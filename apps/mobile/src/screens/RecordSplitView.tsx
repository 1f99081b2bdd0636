import type { ReactNode } from 'react';

import { SplitScreen } from '../components/SplitScreen';

import { RecordDetailPane, type RecordDetailParams } from './RecordDetailPane';

interface RecordSplitViewProps extends Partial<RecordDetailParams> {
  /** The list. */
  children: ReactNode;
}

/** A screen with a list and, beside it, the detail of one record. */
export function RecordSplitView(props: RecordSplitViewProps): ReactNode {
  const { children, recordId, shouldFocusComposer = false } = props;
  const detail = recordId !== undefined && (
    <RecordDetailPane
      // The composer takes the focus only when it is mounted.
      key={`${recordId}/${shouldFocusComposer}`}
      isEmbedded
      recordId={recordId}
      shouldFocusComposer={shouldFocusComposer}
    />
  );
  return <SplitScreen detail={detail}>{children}</SplitScreen>;
}
