"""Errors that services raise. Each maps to one HTTP status and one error code."""

from typing import ClassVar

from pydantic.alias_generators import to_camel

from kinweek.schemas.errors import ErrorCode, ErrorResponse


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = "internal_error"

    def __init__(self, message: str, **details: object) -> None:
        """`details` are the optional fields of ErrorResponse."""
        super().__init__(message)
        self.body = ErrorResponse.model_validate({"code": self.code, "message": message, **details})
        self.headers: dict[str, str] = {}


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("Code invalid or expired")


class InvalidReceiptError(ApiError):
    status_code = 400
    code = "invalid_receipt"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("Bearer token is missing, invalid, expired or revoked")
        self.headers["WWW-Authenticate"] = "Bearer"


class NotFamilyMemberError(ApiError):
    """Describes only the caller, whose app clears the family's data when it receives this."""

    status_code = 403
    code = "not_family_member"

    def __init__(self) -> None:
        super().__init__("Caller is not a member of the requested family")


class LimitReachedError(ApiError):
    status_code = 403
    code = "limit_reached"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(NotFoundError):
    status_code = 405


class EditConflictError(ApiError):
    status_code = 409
    code = "edit_conflict"


class RecordDeletedError(ApiError):
    status_code = 409
    code = "record_deleted"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field_name: str, reason: str) -> None:
        field = to_camel(field_name)
        super().__init__(f"{field}: {reason}", field=field)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit reached; retry in {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
