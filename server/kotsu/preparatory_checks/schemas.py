from datetime import datetime

from kotsu.schemas import ApiModel, Page


class PreparatoryCheckResponse(ApiModel):
    skill_id: str
    checked_at: datetime


class PreparatoryCheckPage(Page[PreparatoryCheckResponse]):
    pass
