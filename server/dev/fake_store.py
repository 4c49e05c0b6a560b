"""Signs receipts with a publicly known key, which only the dev server trusts."""

from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import Field

from kinweek.schemas.families import ReceiptClaims, StoreId
from kinweek.services.billing import RECEIPT_ALGORITHM

# The key is constant, so that a receipt can be restored after a restart.
SIGNING_KEY = ec.derive_private_key(int.from_bytes(b"kinweek fake store"), ec.SECP256R1())
PUBLIC_KEY_PEM = (
    SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
)


class ReceiptRequest(ReceiptClaims):
    transaction_id: StoreId = Field(default_factory=lambda: str(uuid4()))


def sign_receipt(claims: ReceiptClaims) -> str:
    return jwt.encode(claims.model_dump(mode="json"), SIGNING_KEY, RECEIPT_ALGORITHM)
