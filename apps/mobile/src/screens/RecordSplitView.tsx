import type { ReactNode } from 'react';

import { ScreenFrame } from '../components/ScreenFrame';
import { Row, Stack } from '../components/Stack';

import { RecordDetailPane, type RecordDetailParams } from './RecordDetailPane';

interface RecordSplitViewProps extends Partial<RecordDetailParams> {
  /** The list. It takes the whole width while `recordId` is undefined. */
  children: ReactNode;
}

/** A screen with a list and, beside it, the detail of one record. */
export function RecordSplitView(props: RecordSplitViewProps): ReactNode {
  const { children, recordId, shouldFocusComposer = false } = props;
  return (
    <ScreenFrame>
      <Row grow gap="none" align="stretch">
        <Stack grow>{children}</Stack>
        {recordId !== undefined && (
          <Stack grow gap="none">
            <RecordDetailPane
              // The composer takes the focus only when it is mounted.
              key={`${recordId}/${shouldFocusComposer}`}
              isEmbedded
              recordId={recordId}
              shouldFocusComposer={shouldFocusComposer}
            />
          </Stack>
        )}
      </Row>
    </ScreenFrame>
  );
}
