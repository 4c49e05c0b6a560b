from datetime import datetime, timedelta

import jwt
from pydantic import ValidationError
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.errors import ForbiddenError, InvalidReceiptError, NotFoundError
from kinweek.models import Family, Subscription, User
from kinweek.schemas.families import ReceiptClaims, SubscriptionStatus
from kinweek.services.family_write import FamilyWrite, lock_family

RECEIPT_ALGORITHM = "ES256"
GRACE_PERIOD = timedelta(days=3)


def get_subscription_status(premium_until: datetime | None) -> SubscriptionStatus:
    if premium_until is None:
        return "none"
    now = get_current_time()
    if now < premium_until:
        return "active"
    return "grace" if now < premium_until + GRACE_PERIOD else "expired"


def is_premium(family: Family) -> bool:
    return get_subscription_status(family.premium_until) in ("active", "grace")


def verify_receipt(settings: Settings, receipt: str) -> ReceiptClaims:
    if settings.billing_public_key is None:
        raise InvalidReceiptError("BILLING_PUBLIC_KEY is not configured")
    try:
        payload = jwt.decode(receipt, settings.billing_public_key, [RECEIPT_ALGORITHM])
        return ReceiptClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidReceiptError("receipt has an invalid signature or invalid claims") from error


async def apply_purchase(write: FamilyWrite, claims: ReceiptClaims) -> None:
    family = write.family
    expires_at = await write.session.scalar(
        insert(Subscription)
        .values(family_id=family.id, **dict(claims))
        .on_conflict_do_update(
            index_elements=[Subscription.transaction_id],
            set_={"expires_at": func.greatest(Subscription.expires_at, claims.expires_at)},
            where=Subscription.family_id == family.id,
        )
        .returning(Subscription.expires_at)
    )
    if expires_at is None:
        raise ForbiddenError("transactionId belongs to another family")
    family.premium_until = max(expires_at, family.premium_until or expires_at)


async def grant_premium(session: AsyncSession, email: str, duration: timedelta) -> datetime:
    """Add `duration` to the premium period of the family of `email`, and return its new end."""
    family_id = select(User.family_id).where(User.auth_id == email).scalar_subquery()
    family = await lock_family(session, Family.id == family_id)
    if family is None:
        raise NotFoundError(f"No family has a member with e-mail address {email}")
    now = get_current_time()
    family.premium_until = max(now, family.premium_until or now) + duration
    return family.premium_until
