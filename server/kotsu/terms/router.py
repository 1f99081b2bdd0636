from fastapi import APIRouter

from kotsu.auth.dependencies import AuthenticatedUser
from kotsu.dependencies import DatabaseSession
from kotsu.terms import service
from kotsu.terms.schemas import ConsentRequest, TermsDocumentPage

router = APIRouter(tags=["terms"])


@router.get("/terms")
async def list_terms(session: DatabaseSession, user: AuthenticatedUser) -> TermsDocumentPage:
    return TermsDocumentPage(items=await service.list_current_documents(session, user.id))


@router.post("/consents", status_code=204)
async def create_consent(
    session: DatabaseSession, user: AuthenticatedUser, body: ConsentRequest
) -> None:
    await service.create_consent(session, user.id, body.doc_kind, body.version)
