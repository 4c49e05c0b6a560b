from typing import Annotated, Literal
from uuid import UUID

from kinweek.schemas.auth import TypedCode
from kinweek.schemas.base import Schema
from kinweek.schemas.fields import NO_NUL, Instant, Name, limit_text
from kinweek.schemas.users import MemberProfile

LimitName = Literal["members", "lists", "birthdays"]
SubscriptionStatus = Literal["none", "active", "grace", "expired"]
StoreId = Annotated[str, limit_text(200), NO_NUL]


class FamilyCounts(Schema):
    members: int
    lists: int
    birthdays: int


class Family(Schema):
    id: UUID
    name: str
    owner_id: UUID
    invite_code: str
    invite_expires_at: Instant
    invite_url: str
    premium: bool
    premium_until: Instant | None
    free_limits: FamilyCounts
    usage: FamilyCounts
    support_contact: str | None


class FamilyCreate(MemberProfile):
    name: Name


class FamilyJoin(MemberProfile):
    code: TypedCode


class FamilyUpdate(Schema):
    name: Name


class OwnerTransfer(Schema):
    user_id: UUID


class Purchase(Schema):
    receipt: Annotated[str, limit_text(16_384), NO_NUL]


class ReceiptClaims(Schema):
    transaction_id: StoreId
    product_id: StoreId
    expires_at: Instant
