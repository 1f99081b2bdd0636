from uuid import UUID

from kotsu.schemas import ApiModel


class GroupSummary(ApiModel):
    id: UUID
    name: str
