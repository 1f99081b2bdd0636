from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.terms.models import Consent, DocumentKind, TermsDocument
from kotsu.terms.schemas import TermsDocumentResponse
from kotsu.users.models import User


def build_missing_consent_condition() -> ColumnElement[bool]:
    """True if the enclosing query's `User` has not agreed to some current document."""
    has_consent = (
        exists()
        .where(Consent.user_id == User.id, Consent.document_id == TermsDocument.id)
        .correlate(User, TermsDocument)
    )
    return exists().where(TermsDocument.is_current, ~has_consent)


async def list_current_documents(
    session: AsyncSession, user_id: UUID
) -> list[TermsDocumentResponse]:
    rows = await session.execute(
        select(TermsDocument.__table__, Consent.agreed_at)
        .outerjoin_from(
            TermsDocument,
            Consent,
            and_(Consent.document_id == TermsDocument.id, Consent.user_id == user_id),
        )
        .where(TermsDocument.is_current)
    )
    documents = [TermsDocumentResponse.model_validate(row) for row in rows]
    return sorted(documents, key=lambda document: list(DocumentKind).index(document.kind))


async def create_consent(
    session: AsyncSession, user_id: UUID, kind: DocumentKind, version: int
) -> None:
    document = await session.scalar(
        select(TermsDocument).where(TermsDocument.kind == kind, TermsDocument.is_current)
    )
    if document is None or document.version != version:
        raise ApiError(ErrorCode.TERMS_OUTDATED, f"Version {version} of {kind} is not current")
    await session.execute(
        insert(Consent).values(user_id=user_id, document_id=document.id).on_conflict_do_nothing()
    )
