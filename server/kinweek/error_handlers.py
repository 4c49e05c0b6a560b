from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from kinweek.errors import (
    ApiError,
    InvalidFieldError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from kinweek.logs import describe_exception, logger

DATABASE_OUTAGE_ERRORS = (database_errors.OperationalError, database_errors.TimeoutError)


def convert_validation_error(error: RequestValidationError) -> InvalidFieldError:
    detail = error.errors()[0]
    field_name = next(part for part in reversed(detail["loc"]) if isinstance(part, str))
    return InvalidFieldError(field_name, detail["msg"])


def convert_http_exception(error: HTTPException) -> ApiError:
    match error.status_code:
        case 404:
            return NotFoundError("No route matches the request path")
        case 405:
            api_error = MethodNotAllowedError("The route does not support the request method")
            api_error.headers.update(error.headers or {})
            return api_error
        case 413:
            return PayloadTooLargeError(error.detail)
        case _:
            return InvalidFieldError("body", "request body cannot be parsed")


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        return convert_http_exception(error)
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return ServiceUnavailableError("Database is unavailable")
    logger.error("unhandled_exception", **describe_exception(error))
    return ApiError("Internal server error")


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    return Response(
        api_error.body.model_dump_json(exclude_unset=True),
        status_code=api_error.status_code,
        headers=api_error.headers,
        media_type="application/json",
    )


async def handle_exception(request: Request, error: Exception) -> Response:
    return build_error_response(error)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS):
        app.add_exception_handler(error_class, handle_exception)
