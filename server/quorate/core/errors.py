"""Errors that services raise. Each becomes a `{code, message, fields?}` response."""

from datetime import datetime

from starlette.exceptions import HTTPException


class ApiError(HTTPException):
    """`code` is stable and translated by clients; `message` is for programmers."""

    status_code: int

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_at: datetime | None = None,
        blockers: list[str] | None = None,
    ) -> None:
        super().__init__(self.status_code, message)
        self.code = code
        self.fields = fields
        self.retry_at = retry_at
        self.blockers = blockers


class UnauthorisedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The id in the path does not exist, or the caller may not see it."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"No {resource_name} with this id is visible to the caller.")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    """One invalid field; `field_name` is its camelCase name in the request."""

    def __init__(self, field_name: str, field_code: str, message: str) -> None:
        super().__init__(
            "invalid_input", f"{field_name}: {message}", fields={field_name: field_code}
        )


class LockedError(ApiError):
    status_code = 423


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
