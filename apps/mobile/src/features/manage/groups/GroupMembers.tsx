import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDetail } from '../../../api/generated/endpoints.schemas';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { Row } from '../../../components/Stack';
import { useProfile } from '../../../state/profile';
import { IncrementalList } from '../IncrementalList';

import { AddMembersButton } from './AddMembersButton';
import { EmptyGroupMessage } from './EmptyGroupMessage';
import type { GroupProps } from './GroupActions';
import { MemberRow } from './MemberRow';

interface MembersHeadingProps {
  title: string;
  group: GroupDetail;
  isStaff: boolean;
}

function MembersHeading({ title, group, isStaff }: MembersHeadingProps): ReactNode {
  const isAdmin = useProfile().role === 'admin';
  return (
    <Row justify="space-between">
      <SectionHeading title={title} />
      {isAdmin && !group.isArchived && <AddMembersButton isStaff={isStaff} group={group} />}
    </Row>
  );
}

export function GroupInstructors(props: GroupProps): ReactNode {
  const { group } = props;
  const { t } = useTranslation('groups');
  return (
    <>
      <MembersHeading isStaff title={t('instructors')} group={group} />
      {group.instructors.map((member) => (
        <MemberRow key={member.id} member={member} {...props} />
      ))}
      {group.instructors.length === 0 && !group.isArchived && (
        <Notice tone="warning" icon="warning" message={t('noInstructorNotice')} />
      )}
    </>
  );
}

export function GroupLearners(props: GroupProps): ReactNode {
  const { group } = props;
  const { t } = useTranslation('groups');
  const title = t('learnerCount', { count: group.learnerCount });
  return (
    <>
      <MembersHeading isStaff={false} title={title} group={group} />
      <IncrementalList
        items={group.learners}
        renderItem={(member) => <MemberRow key={member.id} member={member} {...props} />}
      />
      {group.learnerCount === 0 && !group.isArchived && (
        <EmptyGroupMessage groupName={group.name} />
      )}
    </>
  );
}
