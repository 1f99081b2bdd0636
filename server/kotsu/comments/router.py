from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kotsu.auth.dependencies import CurrentUser
from kotsu.comments import queries, service
from kotsu.comments.models import Comment
from kotsu.comments.schemas import CommentPage, CommentQuery, CommentResponse, CreateCommentRequest
from kotsu.dependencies import ClientTimeZone, DatabaseSession

router = APIRouter(prefix="/comments", tags=["comments"])


@router.get("")
async def list_comments(
    session: DatabaseSession, user: CurrentUser, query: Annotated[CommentQuery, Query()]
) -> CommentPage:
    """List a record's comments and cheers, newest first."""
    return await queries.list_comments(session, user.id, query)


@router.post("", responses={201: {"model": CommentResponse}})
async def create_comment(
    session: DatabaseSession,
    user: CurrentUser,
    time_zone: ClientTimeZone,
    body: CreateCommentRequest,
    response: Response,
) -> CommentResponse:
    """A resent request and a second cheer are answered with 200 and the stored comment."""
    comment = Comment(author_id=user.id, **body.model_dump())
    comment_id, is_created = await service.create_comment(session, comment, user.role, time_zone)
    response.status_code = 201 if is_created else 200
    return await queries.get_comment(session, user.id, comment_id)


@router.delete("/{comment_id}", status_code=204)
async def delete_comment(session: DatabaseSession, user: CurrentUser, comment_id: UUID) -> None:
    await service.delete_comment(session, user.id, comment_id)
