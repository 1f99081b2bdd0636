from datetime import datetime
from uuid import UUID

from kotsu.schemas import ApiModel, Page
from kotsu.terms.models import DocumentKind


class TermsDocumentResponse(ApiModel):
    """`agreedAt` is null while the user has not agreed to this version."""

    id: UUID
    kind: DocumentKind
    version: int
    body: str
    agreed_at: datetime | None


class TermsDocumentPage(Page[TermsDocumentResponse]):
    pass


class ConsentRequest(ApiModel):
    doc_kind: DocumentKind
    version: int
