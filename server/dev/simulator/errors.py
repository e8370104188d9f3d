"""Refusals, with the platform's `extensions.code` values. Their messages are the platform's."""


class PlatformError(Exception):
    code = "INTERNAL_SERVER_ERROR"
    # The platform rebuilds some errors, which loses their `path` and `locations`.
    has_path = True


class InternalError(PlatformError):
    has_path = False

    def __init__(self) -> None:
        super().__init__("Erreur serveur")


class UnauthenticatedError(PlatformError):
    code = "UNAUTHENTICATED"

    def __init__(self) -> None:
        super().__init__("Vous n'êtes pas connecté.")


class ForbiddenError(PlatformError):
    code = "FORBIDDEN"


class LockedOutError(PlatformError):
    code = "TOO_MANY_REQUESTS"


class UserInputError(PlatformError):
    code = "BAD_USER_INPUT"


class SlipNotFoundError(UserInputError):
    def __init__(self, slip_id: str) -> None:
        super().__init__(f"Le bordereau avec l'identifiant \"{slip_id}\" n'existe pas.")


class ValidationFailedError(UserInputError):
    has_path = False
