import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Response

from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.instructors.dependencies import InstructedGroupId
from kotsu.reports.reflections_sheet import build_reflections_sheet
from kotsu.reports.schemas import ReportQuery
from kotsu.reports.scope import ReportScope
from kotsu.reports.skills_sheet import build_skills_sheet
from kotsu.reports.summary_sheet import build_summary_sheet
from kotsu.reports.workbook import encode_workbook

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter(tags=["reports"])


@router.get(
    "/groups/{group_id}/report",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def download_term_report(
    session: DatabaseSession,
    group_id: InstructedGroupId,
    time_zone: ClientTimeZone,
    query: Annotated[ReportQuery, Query()],
) -> Response:
    scope = ReportScope(group_id, query.from_date, query.to_date, time_zone)
    sheets = [
        await build_summary_sheet(session, scope),
        await build_skills_sheet(session, scope),
        await build_reflections_sheet(session, scope),
    ]
    content = await asyncio.to_thread(encode_workbook, sheets)
    # An HTTP cache on a shared device would outlive the instructor's sign-in.
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers={"Cache-Control": "no-store"})
