"""Builds the JSON of an AccountExport."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.models import Family, SyncedRecord
from kinweek.schemas.sync import ExportHeader
from kinweek.schemas.users import User
from kinweek.services.families import load_family_details
from kinweek.services.json_queries import MEMBERS_JSON, build_records_json, merge_json
from kinweek.services.parameters import FAMILY_ID, USER_ID
from kinweek.services.records.registry import RECORD_TYPES
from kinweek.services.users import get_user


def build_export_filter(model: type[SyncedRecord]) -> ColumnElement[bool]:
    """Match the family's records, and the private ones of a user who is between families."""
    return or_(
        model.family_id == FAMILY_ID,
        and_(model.family_id.is_(None), model.private_owner_id == USER_ID),
    )


SELECT_COLLECTIONS = select(
    MEMBERS_JSON,
    *(
        build_records_json(record_type, build_export_filter(record_type.model))
        for record_type in RECORD_TYPES
    ),
)


async def export_account(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    user = await get_user(session, user_id)
    family = await session.get(Family, user.family_id) if user.family_id else None
    header = ExportHeader(
        exported_at=get_current_time(),
        user=User.model_validate(user),
        family=await load_family_details(session, settings, family) if family else None,
    )
    result = await session.execute(
        SELECT_COLLECTIONS, {"user_id": user.id, "family_id": user.family_id}
    )
    return merge_json(header, dict(result.mappings().one()))
