import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryFallback } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAccount } from '../../state/account';

import { CheerSummary } from './CheerSummary';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { useCheers, useComments } from './queries';

interface CommentThreadProps {
  record: RecordResponse;
  shouldFocusComposer?: boolean;
}

export function canReceiveComments({ groupIds, isHidden }: RecordResponse): boolean {
  return groupIds.length > 0 && !isHidden;
}

/** A record's cheers and comments. One that is no longer shared keeps those that it received. */
export function CommentThread({ record, shouldFocusComposer }: CommentThreadProps): ReactNode {
  const { t } = useTranslation('comments');
  const isOwner = useAccount().userId === record.userId;
  const isShared = canReceiveComments(record);
  const cheers = useCheers(record.id);
  const comments = useComments(record.id);
  const refetch = (): Promise<unknown> => Promise.all([comments.refetch(), cheers.refetch()]);

  return (
    <>
      {(isShared || Boolean(comments.data?.length)) && <SectionHeading title={t('title')} />}
      {isShared && (
        <CommentComposer recordId={record.id} isOwner={isOwner} autoFocus={shouldFocusComposer} />
      )}
      {/* What loads later is below the composer, so that it is not pushed under the keyboard. */}
      {cheers.data && (
        <CheerSummary
          recordId={record.id}
          cheers={cheers.data.items}
          canCheer={isShared && !isOwner}
        />
      )}
      {isShared && !comments.data && (
        <QueryFallback query={{ ...comments, refetch }} skeleton={['row', 'row']} />
      )}
      {isShared && comments.data?.length === 0 && (
        <Text tone="secondary" align="center">
          {t(isOwner ? 'ownEmpty' : 'empty')}
        </Text>
      )}
      {comments.data?.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
      <ErrorNotice error={comments.nextPageError} />
      {comments.hasNextPage && (
        <Button variant="secondary" label={t('showOlder')} onPress={comments.loadNextPage} />
      )}
    </>
  );
}
