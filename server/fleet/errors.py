from common.errors import ApiError


class NotRegisteredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            403, "not_registered", "This account is not registered as a service provider"
        )
