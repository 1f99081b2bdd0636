import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthorHeader } from '../components/AuthorHeader';
import { Columns } from '../components/Columns';
import { Icon } from '../components/Icon';
import { PaneHeader } from '../components/PaneHeader';
import { QueryFallback } from '../components/QueryBoundary';
import { ScrollPane } from '../components/ScrollScreen';
import { SkillRow } from '../components/SkillRow';
import { Stack } from '../components/Stack';
import { canReceiveComments, CommentThread } from '../features/comments/CommentThread';
import { EvaluateButton, RecordEvaluations } from '../features/evaluations/RecordEvaluations';
import { RecordModeration } from '../features/evaluations/RecordModeration';
import { useMarkRecordRead } from '../features/notifications/queries';
import { KeyPointSummary } from '../features/records/KeyPointSummary';
import { OwnerActions } from '../features/records/OwnerActions';
import { RecordPhases } from '../features/records/RecordPhases';
import { RecordSummary } from '../features/records/RecordSummary';
import { SelfRatingCard } from '../features/records/SelfRatingCard';
import { formatTime } from '../lib/dates';
import { joinCaption } from '../lib/text';
import { useLayout } from '../lib/useLayout';
import { useScrollAnchor } from '../lib/useScrollAnchor';
import { useDayFormatter } from '../lib/useToday';
import { useAccount } from '../state/account';
import { useProfile } from '../state/profile';
import { useRecord } from '../state/records/useRecords';
import { useSkillsById } from '../state/skills';

export type RecordDetailParams = {
  recordId: string;
  shouldShowComments?: boolean;
  shouldFocusComposer?: boolean;
};

interface RecordDetailPaneProps extends RecordDetailParams {
  /** The pane is beside a list, so it has one column and no back button. */
  isEmbedded?: boolean;
}

export function RecordDetailPane(props: RecordDetailPaneProps): ReactNode {
  const { recordId, shouldShowComments = false, shouldFocusComposer, isEmbedded } = props;
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { userId, queryClient } = useAccount();
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter();
  const query = useRecord(recordId);
  const record = query.data;
  const skill = record && skillsById.get(record.skillId);
  const serverCopy = record?.serverCopy;
  const isOwner = record?.userId === userId;
  const isInstructor = useProfile().role !== 'learner';
  const isSideBySide = useLayout().isWide && !isEmbedded;
  const { scrollProps, contentRef, anchorRef } = useScrollAnchor(shouldShowComments);
  useMarkRecordRead(serverCopy?.id);

  function refetchDetail(): Promise<unknown> {
    const commentRefetch = queryClient.invalidateQueries({ queryKey: ['comments', recordId] });
    const evaluationRefetch = queryClient.invalidateQueries({ queryKey: ['evaluations'] });
    return Promise.all([query.refetch(), commentRefetch, evaluationRefetch]);
  }

  const headerProps = {
    title: skill?.name ?? t('record'),
    overline: isOwner
      ? joinCaption(formatDay(record.localDate), formatTime(record.practicedAt))
      : undefined,
    actions: isOwner && (
      <OwnerActions
        recordId={recordId}
        onEdit={() => navigation.navigate('EditRecord', { recordId })}
        onDeleted={isEmbedded ? undefined : navigation.goBack}
      />
    ),
  };

  // The end column holds the comments of a shared record, and the skill of any other.
  const isShared = serverCopy && canReceiveComments(serverCopy);
  const ratingAndSkill = record && (
    <>
      {record.selfRating !== null && <SelfRatingCard rating={record.selfRating} />}
      {skill && (
        <SkillRow
          skill={skill}
          title={t('openSkill')}
          subtitle={skill.name}
          trailing={<Icon name="chevron-forward" size={18} />}
          onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
        />
      )}
    </>
  );

  return (
    <ScrollPane
      refetch={refetchDetail}
      scrollProps={scrollProps}
      footer={serverCopy && isInstructor && <EvaluateButton record={serverCopy} />}
    >
      <Stack ref={contentRef}>
        {/* In two columns, the comments are visible from the top of the page. */}
        <Stack ref={isSideBySide ? anchorRef : null}>
          <PaneHeader isEmbedded={isEmbedded} {...headerProps} />
        </Stack>
        {record ? (
          <>
            {serverCopy && !isOwner && (
              <AuthorHeader name={serverCopy.ownerName} instant={record.practicedAt} />
            )}
            <RecordSummary record={record} />
            {serverCopy && <RecordModeration record={serverCopy} />}
            <Columns
              isSideBySide={isSideBySide}
              start={
                <>
                  {serverCopy && <RecordEvaluations record={serverCopy} />}
                  <RecordPhases record={record} />
                  {isShared && ratingAndSkill}
                </>
              }
              end={
                <>
                  {!isShared && ratingAndSkill}
                  {!isShared && isSideBySide && skill && <KeyPointSummary skill={skill} />}
                  {serverCopy && (
                    <Stack ref={isSideBySide ? null : anchorRef}>
                      <CommentThread
                        record={serverCopy}
                        shouldFocusComposer={shouldFocusComposer}
                      />
                    </Stack>
                  )}
                </>
              }
            />
          </>
        ) : (
          <QueryFallback query={query} skeleton={['heading', 'card', 'card']} />
        )}
      </Stack>
    </ScrollPane>
  );
}
