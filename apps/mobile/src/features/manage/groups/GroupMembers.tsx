import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/generated/endpoints.schemas';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { Row } from '../../../components/Stack';
import { useProfile } from '../../../state/profile';
import { IncrementalList } from '../IncrementalList';

import { AddMembersButton } from './AddMembersButton';
import { EmptyGroupMessage } from './EmptyGroupMessage';
import type { GroupProps } from './GroupActions';
import { MemberRow } from './MemberRow';

export function GroupMembers(props: GroupProps): ReactNode {
  const { group } = props;
  const { t } = useTranslation('groups');
  const isAdmin = useProfile().role === 'admin';
  const canAddMembers = isAdmin && !group.isArchived;

  function renderMember(member: UserSummary): ReactElement {
    return <MemberRow key={member.id} member={member} {...props} />;
  }

  return (
    <>
      <Row justify="space-between">
        <SectionHeading title={t('instructors')} />
        {canAddMembers && <AddMembersButton isStaff group={group} />}
      </Row>
      {group.instructors.map(renderMember)}
      {group.instructors.length === 0 && !group.isArchived && (
        <Notice tone="warning" icon="warning" message={t('noInstructorNotice')} />
      )}

      <Row justify="space-between">
        <SectionHeading title={t('learnerCount', { count: group.learnerCount })} />
        {canAddMembers && <AddMembersButton isStaff={false} group={group} />}
      </Row>
      <IncrementalList items={group.learners} renderItem={renderMember} />
      {group.learnerCount === 0 && !group.isArchived && (
        <EmptyGroupMessage groupName={group.name} />
      )}
    </>
  );
}
