"""Inserts users and families directly, at a fraction of the CPU time of the routes that do so."""

from uuid import UUID, uuid4

from sqlalchemy import func, insert, update

from kinweek.clock import get_current_time
from kinweek.models import AuthSession, Family, User
from kinweek.services.invites import INVITE_LIFETIME, generate_invite_code
from kinweek.services.sessions import TokenClaims, encode_token
from tests.databases import get_engine


def create_email():
    return f"{uuid4().hex}@example.com"


class AccountFactory:
    """Each method returns the token, id and e-mail address of a new signed-in user."""

    def __init__(self, settings):
        self.settings = settings

    def execute_statement(self, statement, **values):
        with get_engine(self.settings.database_url).connect() as connection:
            return connection.execute(statement, values)

    def insert_user(self, user_id=None, **values):
        claims = TokenClaims(user_id=user_id or uuid4(), session_id=uuid4())
        email = create_email()
        self.execute_statement(insert(User), id=claims.user_id, auth_id=email, **values)
        self.execute_statement(
            insert(AuthSession),
            id=claims.session_id,
            user_id=claims.user_id,
            last_used_at=get_current_time(),
        )
        return encode_token(self.settings, claims), str(claims.user_id), email

    def insert_owner(self):
        user_id, family_id, now = uuid4(), uuid4(), get_current_time()
        self.execute_statement(
            insert(Family),
            id=family_id,
            name="Home",
            owner_id=user_id,
            member_ids=[user_id],
            invite_code=generate_invite_code(),
            invite_expires_at=now + INVITE_LIFETIME,
        )
        return self.insert_user(user_id, display_name="Maya", family_id=family_id, joined_at=now)

    def insert_member(self, owner_id):
        user_id = uuid4()
        family_id, cursor = self.execute_statement(
            update(Family)
            .where(Family.owner_id == UUID(owner_id))
            .values(member_ids=Family.member_ids.concat([user_id]), server_updated_at=func.now())
            .returning(Family.id, Family.server_updated_at)
        ).one()
        return self.insert_user(
            user_id, display_name="Tom", colour="#F5A13D", family_id=family_id, joined_at=cursor
        )
