"""Builds the JSON of an ActivityPage."""

from datetime import datetime, timedelta

from sqlalchemy import and_, any_, bindparam, case, or_, select, true

from kinweek.clock import get_current_time
from kinweek.database import Database
from kinweek.models import Activity, User
from kinweek.schemas import activity as schemas
from kinweek.services.json_queries import build_rows_json, build_schema_columns, merge_json
from kinweek.services.parameters import FAMILY_ID, SINCE, USER_ID
from kinweek.services.records.registry import RECORD_TYPES
from kinweek.services.sessions import Membership

ACTIVITY_RETENTION = timedelta(days=30)
MAX_ENTRY_COUNT = 2000

# Evaluated on the record as it is now, so its entries disappear when it becomes private.
IS_RECORD_VISIBLE = case(
    (Activity.record_id.is_(None), true()),
    *(
        (
            Activity.record_type == record_type.name,
            select(record_type.model.build_visibility_filter(USER_ID))
            .where(record_type.model.id == Activity.record_id)
            .scalar_subquery(),
        )
        for record_type in RECORD_TYPES
    ),
)
SHOULD_NOTIFY = and_(
    Activity.author_id != User.id,
    # False when an import's entry is sent again with a higher count.
    Activity.created_at > SINCE,
    Activity.created_at > User.joined_at,
    User.push_enabled,
    or_(User.change_alerts_enabled, Activity.action == "reminded"),
)
ENTRIES = (
    select(Activity.__table__, SHOULD_NOTIFY.label("should_notify"))
    .join(User, and_(User.id == USER_ID, User.family_id == Activity.family_id))
    .where(
        Activity.family_id == FAMILY_ID,
        Activity.server_updated_at > SINCE,
        Activity.created_at <= bindparam("cursor"),
        or_(Activity.recipient_ids.is_(None), any_(Activity.recipient_ids) == USER_ID),
        IS_RECORD_VISIBLE,
    )
    .order_by(Activity.created_at.desc())
    .limit(MAX_ENTRY_COUNT)
    .subquery()
)
SELECT_ENTRIES_JSON = select(
    build_rows_json("entries", select(*build_schema_columns(ENTRIES, schemas.Activity)).subquery())
)


async def read_activity_page(
    database: Database, membership: Membership, since: datetime | None
) -> str:
    header = schemas.ActivityHeader(cursor=membership.cursor)
    cutoff = get_current_time() - ACTIVITY_RETENTION
    since = max(since or cutoff, cutoff)
    if since >= membership.cursor:
        return merge_json(header, {"entries": ""})

    parameters = {
        "family_id": membership.family_id,
        "user_id": membership.user_id,
        "since": since,
        "cursor": membership.cursor,
    }
    async with database.read_engine.connect() as connection:
        result = await connection.execute(SELECT_ENTRIES_JSON, parameters)
    return merge_json(header, dict(result.mappings().one()))
