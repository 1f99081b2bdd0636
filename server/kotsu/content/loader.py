"""Loads a content directory into the database. Loading the same files again changes nothing."""

from pathlib import Path

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.content.curriculum import read_curriculum
from kotsu.content.files import ContentError, parse_content_file
from kotsu.content.schemas import TermsFile
from kotsu.skills.models import Skill
from kotsu.terms.models import TermsDocument


async def load_skills(session: AsyncSession, content_directory: Path) -> int:
    skills = read_curriculum(content_directory)
    # Loading the rows also fills the identity map, so `merge` issues no further SELECT.
    stored_skills = (await session.scalars(select(Skill))).all()
    removed_ids = {skill.id for skill in stored_skills} - {skill.id for skill in skills}
    if removed_ids:
        raise ContentError(
            content_directory / "skills" / f"{min(removed_ids)}.yaml",
            "the file of a published skill is missing; records may refer to its id",
        )
    for skill in skills:
        await session.merge(skill)
    return len(skills)


async def load_terms_document(session: AsyncSession, path: Path) -> None:
    document = parse_content_file(path, TermsFile)
    has_same_kind = TermsDocument.kind == document.kind
    published_body = await session.scalar(
        select(TermsDocument.body).where(has_same_kind, TermsDocument.version == document.version)
    )
    if published_body == document.body:
        return
    if published_body is not None:
        message = f"differs from the published version {document.version}; add a new version"
        raise ContentError(path, message, "body")

    session.add(TermsDocument(**document.model_dump()))
    current_version = await session.scalar(
        select(func.max(TermsDocument.version)).where(has_same_kind)
    )
    await session.execute(
        update(TermsDocument)
        .where(has_same_kind)
        .values(is_current=TermsDocument.version == current_version)
    )


async def load_content(session: AsyncSession, content_directory: Path) -> int:
    """Load skills and terms, and return the skill count."""
    skill_count = await load_skills(session, content_directory)
    for path in sorted((content_directory / "terms").glob("*.yaml")):
        await load_terms_document(session, path)
    return skill_count
