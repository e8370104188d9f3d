"""The pickup log in French, for the export and the alert mail."""

from paraphe.pickups.schemas import PickupSlip, PickupStatus
from paraphe.signatures.schemas import SignatureFailure, SlipOutcome
from paraphe.slips import Packaging, PackagingType, QuantityType

STATUS_LABELS = {
    PickupStatus.SIGNED: "Signé",
    PickupStatus.PARTLY_SIGNED: "Signé en partie",
    PickupStatus.IN_PROGRESS: "En cours",
    PickupStatus.CONFLICT: "En conflit",
    PickupStatus.REFUSED: "Refusé",
    PickupStatus.REPLACED: "Remplacé par un nouvel envoi",
    PickupStatus.DISCARDED: "Abandonné par le chauffeur",
}
OUTCOME_LABELS = {
    SlipOutcome.SIGNED: "Signé",
    SlipOutcome.CONFLICT: "Non signé",
    SlipOutcome.REFUSED: "Non signé",
    SlipOutcome.RETRYABLE: "Non confirmé",
    None: "Non transmis",
}
FAILURE_LABELS = {
    SignatureFailure.SLIP_CHANGED: "Le bordereau a été modifié depuis la signature",
    SignatureFailure.SLIP_ALREADY_TAKEN: "Le bordereau a déjà été pris en charge",
    SignatureFailure.SLIP_CANCELED: "Le bordereau a été annulé",
    SignatureFailure.SLIP_DELETED: "Le bordereau a été supprimé",
    SignatureFailure.NOT_THE_CARRIER: "Votre établissement n’est pas le transporteur du bordereau",
    SignatureFailure.SLIP_MOVED_ON: "Le bordereau n’est plus à cette étape",
    SignatureFailure.PRODUCER_CODE_REFUSED: "Code producteur refusé",
    SignatureFailure.PRODUCER_CODE_REQUIRED: "Le code du producteur est nécessaire",
    SignatureFailure.SIGNATURE_NOT_ALLOWED: "Ce compte n’a pas le droit de signer",
    SignatureFailure.FIELD_LOCKED: "La quantité et le conditionnement ne sont plus modifiables",
    SignatureFailure.PLATE_MISSING: "L’immatriculation manque",
    SignatureFailure.PLATE_INVALID: "L’immatriculation est refusée",
    SignatureFailure.TRANSPORT_MODE_MISSING: "Le mode de transport manque sur le bordereau",
    SignatureFailure.RECEIPT_MISSING: "Le récépissé de transport manque dans Trackdéchets",
    SignatureFailure.CARRIER_CONTACT_MISSING: "Le contact du transporteur manque dans Trackdéchets",
    SignatureFailure.COMPANY_DORMANT: "Votre établissement est en sommeil dans Trackdéchets",
    SignatureFailure.QUANTITY_INVALID: "La quantité manque ou est refusée",
    SignatureFailure.PACKAGING_MISSING: "Le conditionnement manque",
    SignatureFailure.LEG_NOT_READY: "Le segment de transport n’est pas prêt",
    SignatureFailure.PLATFORM_REFUSED: "Trackdéchets a refusé la signature",
    SignatureFailure.CODE_LOCKED_OUT: "Trop d’essais de code",
    SignatureFailure.SLIP_BUSY: "Une autre signature était en cours",
    SignatureFailure.PLATFORM_RATE_LIMITED: "Trackdéchets était saturé",
    SignatureFailure.PLATFORM_UNAVAILABLE: "Trackdéchets n’a pas répondu",
}
QUANTITY_TYPE_LABELS = {QuantityType.ESTIMATED: "Estimée", QuantityType.REAL: "Réelle"}
PACKAGING_LABELS = {
    PackagingType.FUT: "Fût",
    PackagingType.GRV: "GRV",
    PackagingType.CITERNE: "Citerne",
    PackagingType.BENNE: "Benne",
    PackagingType.AUTRE: "Autre",
    PackagingType.PIPELINE: "Pipeline",
}


def format_packaging(packaging: list[Packaging]) -> str:
    return ", ".join(
        f"{item.count} × {item.other_label or PACKAGING_LABELS[item.type]}" for item in packaging
    )


def describe_failure(slip: PickupSlip) -> str | None:
    return FAILURE_LABELS[slip.failure] if slip.failure else None
