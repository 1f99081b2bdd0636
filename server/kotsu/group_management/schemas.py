from uuid import UUID

from kotsu.accounts.schemas import GroupName, IdList, UserSummary
from kotsu.groups.schemas import GroupSummary
from kotsu.schemas import ApiModel, Page


class GroupResponse(GroupSummary):
    """For an archived group, the members are those that restoring it brings back."""

    is_archived: bool
    instructor_ids: list[UUID]
    instructors: list[UserSummary]
    learner_count: int


class GroupDetail(GroupResponse):
    learners: list[UserSummary]


class GroupPage(Page[GroupResponse]):
    pass


class CreateGroupRequest(ApiModel):
    """`instructorIds` defaults to the requesting admin."""

    name: GroupName
    instructor_ids: IdList | None = None


class RenameGroupRequest(ApiModel):
    name: GroupName


class AddMembersRequest(ApiModel):
    user_ids: IdList


class TransferRequest(ApiModel):
    """If no current group is named `targetName`, it is created with the source's instructors."""

    target_name: GroupName
    should_archive_source: bool = False
