"""Seeds the demo family through the same services that requests use."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_records import DemoMembers, DemoRecord, list_demo_records
from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.database import open_database
from kinweek.models import Activity, Family, User
from kinweek.schemas.families import FamilyCreate
from kinweek.schemas.users import MemberProfile
from kinweek.services.billing import grant_premium
from kinweek.services.families import create_family
from kinweek.services.family_write import FamilyWrite, lock_family
from kinweek.services.members import add_child, add_member
from kinweek.services.records.writes import create_record, update_record
from kinweek.services.sign_in import find_or_create_user

OWNER_EMAIL = "maya@example.com"
MEMBER_EMAIL = "tom@example.com"
ACTIVITY_INTERVAL = timedelta(minutes=95)


async def begin_write(session: AsyncSession, family: Family, user_id: UUID) -> FamilyWrite:
    await lock_family(session, Family.id == family.id)
    return FamilyWrite(session, family, user_id)


async def create_members(session: AsyncSession) -> tuple[Family, DemoMembers]:
    maya = await find_or_create_user(session, OWNER_EMAIL)
    tom = await find_or_create_user(session, MEMBER_EMAIL)
    family = await create_family(
        session, maya.id, FamilyCreate(name="Home", display_name="Maya", colour="#4F9DF5")
    )
    await grant_premium(session, OWNER_EMAIL, timedelta(days=365))
    await add_member(
        await begin_write(session, family, tom.id),
        tom,
        MemberProfile(display_name="Tom", colour="#F5A13D"),
    )
    leo = await add_child(
        await begin_write(session, family, maya.id),
        MemberProfile(display_name="Leo", colour="#4CBF73"),
    )
    ivy = await add_child(
        await begin_write(session, family, maya.id),
        MemberProfile(display_name="Ivy", colour="#F0719B"),
    )
    return family, DemoMembers(maya.id, tom.id, leo.id, ivy.id)


async def write_record(session: AsyncSession, family: Family, record: DemoRecord) -> None:
    record_type = record.record_type
    common_fields = {"id": record.id, "updated_at": get_current_time()}
    await create_record(
        await begin_write(session, family, record.author_id),
        record_type,
        record_type.create_schema.model_validate(common_fields | record.fields),
    )
    if record.changes:
        await update_record(
            await begin_write(session, family, record.editor_id or record.author_id),
            record_type,
            record.id,
            record_type.update_schema.model_validate(common_fields | record.changes),
        )


async def backdate_activity(session: AsyncSession, family: Family) -> None:
    """Spread the entries over the past days, as if the family had been using the app."""
    entries = await session.scalars(
        select(Activity).where(Activity.family_id == family.id).order_by(Activity.created_at.desc())
    )
    for index, entry in enumerate(entries, start=1):
        entry.created_at = entry.server_updated_at = entry.created_at - index * ACTIVITY_INTERVAL


async def seed_demo_family(settings: Settings) -> None:
    """Create the demo family if the database has no users."""
    async with open_database(settings) as database, database.open_write_session.begin() as session:
        if not await session.scalar(select(exists(User.id))):
            family, members = await create_members(session)
            for record in list_demo_records(members):
                await write_record(session, family, record)
            await backdate_activity(session, family)
