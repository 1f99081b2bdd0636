"""Builds an organisation with groups and signed-in accounts."""

from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient
from sqlalchemy import delete, update

from dev.server.accounts import add_member, create_user
from dev.server.demo.members import consent_to_current_terms
from kotsu.auth.passwords import PASSWORD_CONTEXT
from kotsu.auth.service import create_device_session
from kotsu.groups.models import Membership
from kotsu.groups.service import create_group
from kotsu.organisations.service import create_organisation
from kotsu.transactions import open_transaction
from kotsu.users.models import Role, User

PASSWORD = "correct-password"
PASSWORD_HASH = PASSWORD_CONTEXT.hash(PASSWORD)


@dataclass
class Account:
    id: UUID
    login_id: str
    client: AsyncClient
    access_token: str
    refresh_token: str


class Club:
    """`group_id` is the group that accounts join unless `group_ids` is given."""

    @classmethod
    async def create(cls, engine, settings, create_client, club_code):
        club = cls()
        club.engine = engine
        club.settings = settings
        club.create_client = create_client
        club.code = club_code
        async with open_transaction(engine) as session:
            club.id = (await create_organisation(session, f"{club_code} school", club_code)).id
        club.group_id = await club.add_group("Class A")
        return club

    async def add_group(self, name):
        async with open_transaction(self.engine) as session:
            return (await create_group(session, self.id, name)).id

    async def add_account(
        self, login_id, role="learner", group_ids=None, has_consent=True, must_change_password=False
    ):
        async with open_transaction(self.engine) as session:
            user = await create_user(
                session,
                self.id,
                login_id=login_id,
                display_name=login_id.title(),
                role=Role(role),
                password_hash=PASSWORD_HASH,
                must_change_password=must_change_password,
            )
            for group_id in [self.group_id] if group_ids is None else group_ids:
                await add_member(session, group_id, user)
            if has_consent:
                await consent_to_current_terms(session, user.id)
            tokens = await create_device_session(session, user, self.settings)
        client = await self.create_client()
        client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        return Account(user.id, login_id, client, tokens.access_token, tokens.refresh_token)

    async def execute_statement(self, statement):
        async with open_transaction(self.engine) as session:
            return await session.execute(statement)

    async def join_group(self, account, group_id):
        async with open_transaction(self.engine) as session:
            await add_member(session, group_id, await session.get_one(User, account.id))

    async def leave_group(self, account, group_id):
        await self.execute_statement(
            delete(Membership).filter_by(user_id=account.id, group_id=group_id)
        )

    async def disable_account(self, account):
        await self.execute_statement(update(User).filter_by(id=account.id).values(active=False))
