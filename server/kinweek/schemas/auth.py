import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, EmailStr

from kinweek.schemas.base import Schema
from kinweek.schemas.fields import NO_NUL, limit_text
from kinweek.schemas.users import User


def normalize_email(email: str) -> str:
    return email.strip().lower()


def reject_encoded_word(email: str) -> str:
    """Mail software decodes an RFC 2047 encoded word, which can spell a different recipient."""
    if "=?" in email:
        raise ValueError('address must not contain "=?"')
    return email


def normalize_code(code: str) -> str:
    """Return `code` in upper case, without spaces, hyphens and other separators."""
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", code)).upper()


Email = Annotated[EmailStr, AfterValidator(normalize_email), AfterValidator(reject_encoded_word)]
TypedCode = Annotated[str, limit_text(40, min_length=0), NO_NUL, AfterValidator(normalize_code)]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: TypedCode


class SignInResult(Schema):
    token: str
    user: User


class LiveAuthentication(Schema):
    token: str
