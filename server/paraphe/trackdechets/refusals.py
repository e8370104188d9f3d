"""Maps the platform's French error messages, which have no stable identifier, to our codes."""

import re

from pydantic import SecretStr

from paraphe.signatures.schemas import SignatureFailure
from paraphe.trackdechets.errors import (
    PlatformError,
    PlatformRefusalError,
    PlatformUnavailableError,
)
from paraphe.trackdechets.graphql import GraphQLError

MAX_MESSAGE_LENGTH = 1000
DEFAULT_LOCK_OUT_SECONDS = 10
REFUSAL_CODES = frozenset({"BAD_USER_INPUT", "FORBIDDEN", "TOO_MANY_REQUESTS"})

# The first match wins: one message can hold several validation errors, and some messages are a
# prefix of others.
FAILURE_PATTERNS = (
    (r"^Le code de signature est invalide", SignatureFailure.PRODUCER_CODE_REFUSED),
    (r"^Trop de tentatives de validation du code", SignatureFailure.CODE_LOCKED_OUT),
    (r"pas autorisé à signer ce bordereau pour cet acteur", SignatureFailure.SIGNATURE_NOT_ALLOWED),
    (r"pas autorisé à signer ce bordereau", SignatureFailure.PRODUCER_CODE_REQUIRED),
    (r"pas autorisé à modifier ce", SignatureFailure.SIGNATURE_NOT_ALLOWED),
    (r"pas autorisé à accéder à ce bordereau", SignatureFailure.NOT_THE_CARRIER),
    (r"n'en est pas à cette étape de signature", SignatureFailure.SLIP_MOVED_ON),
    (r"^Tous les transporteurs .* ont déjà signé", SignatureFailure.SLIP_ALREADY_TAKEN),
    (r"ce transporteur car il a déjà signé", SignatureFailure.SLIP_ALREADY_TAKEN),
    (r"ce bordereau a été annulé", SignatureFailure.SLIP_CANCELED),
    (r"^Le bordereau avec l'identifiant .* n'existe pas", SignatureFailure.SLIP_DELETED),
    (r"^Des champs ont été verrouillés via signature", SignatureFailure.FIELD_LOCKED),
    # The same words report a dormant producer or facility, under another prefix.
    (r"(?m)^(Transporteur ?: l|L)'établissement .* en sommeil", SignatureFailure.COMPANY_DORMANT),
    (r"(?m)^Transporteur.* doit renseigner son récépissé", SignatureFailure.RECEIPT_MISSING),
    (r"(?m)^Transporteur: .* est obligatoire", SignatureFailure.CARRIER_CONTACT_MISSING),
    (r"La plaque d'immatriculation est requise", SignatureFailure.PLATE_MISSING),
    (
        r"entre 4 et 12 caractères|maximum de 2 plaques|numéro de plaque fourni est incorrect",
        SignatureFailure.PLATE_INVALID,
    ),
    (r"Le mode de transport est obligatoire", SignatureFailure.TRANSPORT_MODE_MISSING),
    (r"poids doit être (inférieur|supérieur)", SignatureFailure.QUANTITY_INVALID),
    (r"Le nombre de contenants doit être supérieur à 0", SignatureFailure.PACKAGING_MISSING),
)


def convert_error(error: GraphQLError, producer_code: SecretStr | None = None) -> PlatformError:
    """Return the exception for `error`, from an operation on one slip that sent `producer_code`."""
    if error.code not in REFUSAL_CODES:
        return PlatformUnavailableError(f"The platform answered {error.code}")
    failure = find_failure(error.message)
    if failure is SignatureFailure.CODE_LOCKED_OUT:
        duration = re.search(r"pendant (\d+) seconde", error.message)
        seconds = int(duration[1]) if duration else DEFAULT_LOCK_OUT_SECONDS
        return PlatformRefusalError(failure, retry_after_seconds=seconds)
    if failure is not None:
        return PlatformRefusalError(failure)
    if error.code == "TOO_MANY_REQUESTS":
        return PlatformUnavailableError("The platform answered TOO_MANY_REQUESTS")
    message = error.message
    if producer_code is not None:
        message = re.sub(rf"\b{re.escape(producer_code.get_secret_value())}\b", "****", message)
    return PlatformRefusalError(
        SignatureFailure.PLATFORM_REFUSED, platform_message=message[:MAX_MESSAGE_LENGTH]
    )


def find_failure(message: str) -> SignatureFailure | None:
    """Return the code of the refusal `message`, or None for an unknown message."""
    return next(
        (failure for pattern, failure in FAILURE_PATTERNS if re.search(pattern, message)), None
    )
