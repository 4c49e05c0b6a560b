"""Bind parameters of the statements that are built once, at import."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, Uuid, bindparam

FAMILY_ID: BindParameter[UUID] = bindparam("family_id", type_=Uuid())
USER_ID: BindParameter[UUID] = bindparam("user_id", type_=Uuid())
SINCE: BindParameter[datetime] = bindparam("since", type_=DateTime(timezone=True))
