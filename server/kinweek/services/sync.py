"""Builds the JSON of a SyncPage."""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    and_,
    any_,
    case,
    func,
    select,
    union_all,
)
from sqlalchemy.orm import defer

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.database import Database
from kinweek.errors import NotFamilyMemberError
from kinweek.models import RECORD_MODELS, Family, SyncedRecord, User
from kinweek.schemas import users as user_schemas
from kinweek.schemas.families import FamilyCounts
from kinweek.schemas.fields import MIN_INSTANT
from kinweek.schemas.sync import SyncHeader
from kinweek.services.backups import BACKUP_CURSOR
from kinweek.services.billing import get_subscription_status
from kinweek.services.caps import BIRTHDAY_COUNT, LIST_COUNT
from kinweek.services.families import serialize_family
from kinweek.services.json_queries import (
    MEMBERS_JSON,
    build_records_json,
    build_rows_json,
    merge_json,
)
from kinweek.services.parameters import FAMILY_ID, SINCE, USER_ID, inline_constant
from kinweek.services.records.registry import RECORD_TYPES
from kinweek.services.sessions import Membership

PAGE_SIZE = 2000


def build_page_cursor() -> ScalarSelect[datetime]:
    """Return the timestamp of row number PAGE_SIZE after SINCE, or else the family's cursor."""
    timestamps = union_all(
        *(
            select(model.server_updated_at)
            .where(model.family_id == FAMILY_ID, model.server_updated_at > SINCE)
            .order_by(model.server_updated_at)
            .limit(PAGE_SIZE)
            for model in RECORD_MODELS
        )
    )
    last_timestamp = timestamps.order_by("server_updated_at").offset(PAGE_SIZE - 1).limit(1)
    cursor = func.coalesce(last_timestamp.scalar_subquery(), Family.server_updated_at)
    page = select(cursor.label("cursor")).where(Family.id == FAMILY_ID).cte("page")
    return select(page.c.cursor).scalar_subquery()


PAGE_CURSOR = build_page_cursor()


def build_page_filter(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return and_(
        model.family_id == FAMILY_ID,
        model.server_updated_at > SINCE,
        model.server_updated_at <= PAGE_CURSOR,
    )


def build_removal_filter(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return case(
        (model.build_visibility_filter(USER_ID), model.deleted_at.is_not(None)),
        else_=any_(model.former_viewer_ids) == USER_ID,
    )


def build_removed_json() -> Label[str]:
    rows = union_all(
        *(
            select(
                inline_constant(record_type.name).label("recordType"), record_type.model.id
            ).where(build_page_filter(record_type.model), build_removal_filter(record_type.model))
            for record_type in RECORD_TYPES
        )
    )
    return build_rows_json("removed", rows.subquery())


JSON_COLUMNS = [
    MEMBERS_JSON,
    *(
        build_records_json(record_type, build_page_filter(record_type.model))
        for record_type in RECORD_TYPES
    ),
    build_removed_json(),
]
EMPTY_PAGE_JSON = {column.name: "" for column in JSON_COLUMNS} | {MEMBERS_JSON.name: None}

# A result with an array or range is part of a reference cycle in psycopg, so it would hold the
# page's megabytes until the next garbage collection.
DEFERRED_COLUMNS = (
    Family.member_ids,
    Family.child_ids,
    Family.former_member_ids,
    Family.lost_cursor_ranges,
)

# One statement reads one snapshot, so the cursor, the membership and the rows agree.
SELECT_PAGE = (
    select(
        User,
        Family,
        PAGE_CURSOR.label("cursor"),
        BACKUP_CURSOR.label("backup_cursor"),
        func.cardinality(Family.member_ids).label("member_count"),
        LIST_COUNT.label("list_count"),
        BIRTHDAY_COUNT.label("birthday_count"),
        *JSON_COLUMNS,
    )
    .join_from(User, Family)
    .where(User.id == USER_ID, Family.id == FAMILY_ID)
    .options(*(defer(column, raiseload=True) for column in DEFERRED_COLUMNS))
)


def build_empty_page(membership: Membership, cursor: datetime) -> str:
    """A `cursor` before the request's `since` tells the device that later changes are lost."""
    header = SyncHeader(
        cursor=cursor,
        has_more=cursor < membership.cursor,
        server_timestamp=get_current_time(),
        subscription_status=get_subscription_status(membership.premium_until),
        user=None,
        family=None,
    )
    return merge_json(header, EMPTY_PAGE_JSON)


async def read_sync_page(
    database: Database, settings: Settings, membership: Membership, since: datetime | None
) -> str:
    if since is not None and since >= membership.cursor:
        return build_empty_page(membership, membership.cursor)

    parameters = {
        "user_id": membership.user_id,
        "family_id": membership.family_id,
        "since": since or MIN_INSTANT,
    }
    async with database.open_read_session() as session:
        result = await session.execute(SELECT_PAGE, parameters)
        row = result.mappings().first()
    if row is None:
        raise NotFamilyMemberError

    if row["backup_cursor"]:
        return build_empty_page(membership, row["backup_cursor"])

    family: Family = row["Family"]
    usage = FamilyCounts(
        members=row["member_count"], lists=row["list_count"], birthdays=row["birthday_count"]
    )
    header = SyncHeader(
        cursor=row["cursor"],
        has_more=row["cursor"] < family.server_updated_at,
        server_timestamp=get_current_time(),
        subscription_status=get_subscription_status(family.premium_until),
        user=user_schemas.User.model_validate(row["User"]),
        family=serialize_family(settings, family, usage),
    )
    return merge_json(header, {column.name: row[column.name] for column in JSON_COLUMNS})
