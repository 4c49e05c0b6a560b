from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.errors import UnauthorizedError
from kinweek.models import User
from kinweek.schemas.base import Schema


async def get_user(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> User:
    """Return the caller's row. A family's lock must be taken before a user's, never after."""
    user = await session.get(User, user_id, with_for_update=for_update, populate_existing=True)
    if user is None:
        raise UnauthorizedError
    return user


def update_user(user: User, changes: Schema) -> None:
    for field_name in changes.model_fields_set:
        setattr(user, field_name, getattr(changes, field_name))
