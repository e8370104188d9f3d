import httpx
import pytest

from paraphe.trackdechets import PlatformRefusalError, PlatformUnavailableError

RECEIPT_MESSAGE = (
    "Transporteur: le numéro de récépissé est obligatoire - "
    "l'établissement doit renseigner son récépissé dans Trackdéchets"
)
FORBIDDEN_MESSAGES = {
    "Le code de signature est invalide. (2 tentative(s) restante(s))": "PRODUCER_CODE_REFUSED",
    "Vous n'êtes pas autorisé à signer ce bordereau pour cet acteur": "SIGNATURE_NOT_ALLOWED",
    "Vous n'êtes pas autorisé à signer ce bordereau": "PRODUCER_CODE_REQUIRED",
    "Vous n'êtes pas autorisé à modifier ce bordereau": "SIGNATURE_NOT_ALLOWED",
    "Vous n'êtes pas autorisé à accéder à ce bordereau": "NOT_THE_CARRIER",
    "Vous ne pouvez pas faire cette action, ce bordereau a été annulé": "SLIP_CANCELED",
    "Des champs ont été verrouillés via signature et ne peuvent plus être modifiés": "FIELD_LOCKED",
}
INPUT_MESSAGES = {
    "Ce bordereau n'en est pas à cette étape de signature": "SLIP_MOVED_ON",
    "Tous les transporteurs présents sur le bordereau ont déjà signé.": "SLIP_ALREADY_TAKEN",
    "Impossible de modifier ce transporteur car il a déjà signé": "SLIP_ALREADY_TAKEN",
    "Le bordereau avec l'identifiant \"abc\" n'existe pas.": "SLIP_DELETED",
    "La plaque d'immatriculation est requise": "PLATE_MISSING",
    "Le numéro d'immatriculation doit faire entre 4 et 12 caractères": "PLATE_INVALID",
    "Un maximum de 2 plaques d'immatriculation est accepté": "PLATE_INVALID",
    "Le numéro de plaque fourni est incorrect": "PLATE_INVALID",
    "Le mode de transport est obligatoire": "TRANSPORT_MODE_MISSING",
    RECEIPT_MESSAGE: "RECEIPT_MISSING",
    f"La plaque d'immatriculation est requise\n{RECEIPT_MESSAGE}": "RECEIPT_MISSING",
    "Transporteur: Le téléphone de l'entreprise est obligatoire": "CARRIER_CONTACT_MISSING",
    "Transporteur : l'établissement avec le SIRET 123 est en sommeil": "COMPANY_DORMANT",
    "Déchet : le poids doit être inférieur à 40 tonnes": "QUANTITY_INVALID",
    "Le poids doit être supérieur à 0": "QUANTITY_INVALID",
    "Le nombre de contenants doit être supérieur à 0": "PACKAGING_MISSING",
}


@pytest.fixture
def catch_error(stub_platform):
    def send_mutation(code, message):
        body = {"data": None, "errors": [{"message": message, "extensions": {"code": code}}]}
        platform = stub_platform(lambda request: httpx.Response(200, json=body))
        with pytest.raises((PlatformRefusalError, PlatformUnavailableError)) as raised:
            platform.restore_quantity_type("token", "slip", "REAL")
        return raised.value

    return send_mutation


@pytest.mark.parametrize(
    ("code", "message", "failure"),
    [("FORBIDDEN", *item) for item in FORBIDDEN_MESSAGES.items()]
    + [("BAD_USER_INPUT", *item) for item in INPUT_MESSAGES.items()],
)
def test_known_message_has_a_stable_code(catch_error, code, message, failure):
    refusal = catch_error(code, message)

    assert (refusal.failure, refusal.platform_message) == (failure, None)


@pytest.mark.parametrize(
    "message",
    [
        "Au moins une consistance doit être sélectionnée",
        "Destinataire : l'établissement avec le SIRET 123 est en sommeil",
    ],
)
def test_unknown_message_is_kept(catch_error, message):
    refusal = catch_error("BAD_USER_INPUT", message)

    assert (refusal.failure, refusal.platform_message) == ("PLATFORM_REFUSED", message)


def test_lock_out_reports_its_duration(catch_error):
    refusal = catch_error(
        "TOO_MANY_REQUESTS",
        "Trop de tentatives de validation du code de sécurité. Compte bloqué pendant 7 secondes.",
    )

    assert (refusal.failure, refusal.retry_after_seconds) == ("CODE_LOCKED_OUT", 7)


@pytest.mark.parametrize(
    "code", ["INTERNAL_SERVER_ERROR", "EXTERNAL_SERVICE_ERROR", "TOO_MANY_REQUESTS"]
)
def test_platform_side_error_is_retryable_and_has_ended(catch_error, code):
    error = catch_error(code, "Erreur serveur")

    assert isinstance(error, PlatformUnavailableError)
    assert not error.may_still_commit
