from uuid import UUID

from kotsu.groups.schemas import GroupSummary
from kotsu.schemas import ApiModel
from kotsu.users.models import Role


class Profile(ApiModel):
    id: UUID
    org_id: UUID
    organisation_name: str
    login_id: str
    display_name: str
    role: Role
    group_ids: list[UUID]
    groups: list[GroupSummary]
    active: bool
    points: int
    must_consent: bool
    must_change_password: bool
