"""Conversion of exceptions to error responses."""

import logging
import math
from datetime import datetime
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from quorate.core.clock import get_now
from quorate.core.errors import ApiError
from quorate.core.logs import request_id_variable
from quorate.core.schemas import FIELD_ERROR_TYPE, Schema

logger = logging.getLogger(__name__)

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_many",
    "extra_forbidden": "unknown_field",
}


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_at: datetime | None = None
    blockers: list[str] | None = None
    """Titles of the records that block a refused action."""


def _build_response(
    status_code: int, body: ErrorBody, headers: dict[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    headers = {}
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_at:
        headers["Retry-After"] = str(
            max(1, math.ceil((error.retry_at - get_now()).total_seconds()))
        )
    body = ErrorBody(
        code=error.code,
        message=error.detail,
        fields=error.fields,
        retry_at=error.retry_at,
        blockers=error.blockers,
    )
    return _build_response(error.status_code, body, headers)


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return _build_response(error.status_code, body, dict(error.headers or {}))


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Report each field's code and reason, and never its value, which may be a password."""
    fields: dict[str, str] = {}
    reasons: dict[str, str] = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        field_name = path[0] if path and isinstance(path[0], str) else source
        if detail["type"] == FIELD_ERROR_TYPE:
            field_code = detail["ctx"]["field_code"]
        elif detail["type"] == "string_too_short" and detail["ctx"]["min_length"] == 1:
            field_code = "required"
        else:
            field_code = FIELD_CODE_BY_PYDANTIC_TYPE.get(detail["type"], "invalid")
        fields.setdefault(field_name, field_code)
        reasons.setdefault(field_name, f"{field_name}: {detail['msg']}")
    body = ErrorBody(code="invalid_input", message="; ".join(reasons.values()), fields=fields)
    return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def _handle_client_disconnect(request: Request, error: Exception) -> JSONResponse:
    body = ErrorBody(code="incomplete_body", message="The connection closed before the body ended.")
    return _build_response(HTTPStatus.BAD_REQUEST, body)


async def _handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("A backing service failed: %s", getattr(error, "orig", error))
    body = ErrorBody(code="unavailable", message="MySQL or Redis is unavailable; retry later.")
    return _build_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    body = ErrorBody(code="internal_error", message="The server failed; its log has the cause.")
    # Starlette sends this response from outside RequestContextMiddleware.
    headers = {"X-Request-Id": request_id_variable.get() or ""}
    return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body, headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(ClientDisconnect)(_handle_client_disconnect)
    for outage_class in (OperationalError, InterfaceError, PoolTimeoutError, RedisError):
        app.exception_handler(outage_class)(_handle_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)
