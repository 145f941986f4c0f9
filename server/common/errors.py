"""Errors that services raise. The API renders them as JSON and the admin shows their `detail`."""

type FieldErrors = dict[str, list[str]]


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, detail: str, fields: FieldErrors | None = None
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.detail = detail
        self.fields = fields
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    def __init__(self, code: str, detail: str, fields: FieldErrors | None = None) -> None:
        super().__init__(400, code, detail, fields)


class UnauthorizedError(ApiError):
    def __init__(self, code: str, detail: str, scheme: str = "Bearer") -> None:
        super().__init__(401, code, detail)
        self.headers["WWW-Authenticate"] = scheme


class NotFoundError(ApiError):
    def __init__(self, code: str, detail: str, fields: FieldErrors | None = None) -> None:
        super().__init__(404, code, detail, fields)


class ConflictError(ApiError):
    def __init__(self, code: str, detail: str, fields: FieldErrors | None = None) -> None:
        super().__init__(409, code, detail, fields)


class RequestTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, "request_too_large", f"The request exceeds {max_bytes:,} bytes.")
