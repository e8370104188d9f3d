"""Signing and discarding batches."""

from http import HTTPStatus

from flask import Response

from paraphe.companies.memberships import require_membership, require_signer
from paraphe.error_codes import ErrorReply
from paraphe.openapi import create_blueprint, describe_union_reply
from paraphe.replies import build_empty_response, build_json_response
from paraphe.signatures.batches import apply_signature_batch, discard_batch
from paraphe.signatures.results import get_reply_status
from paraphe.signatures.schemas import BatchReply, SignatureBatch, SignatureBatchRequest

blueprint = create_blueprint("signatures", __name__)


@blueprint.post(
    "/signature-batches",
    responses={
        200: BatchReply,
        409: BatchReply,
        422: BatchReply,
        503: describe_union_reply(BatchReply, ErrorReply),
    },
)
def sign_batch(body: SignatureBatchRequest) -> Response:
    """Sign a batch's slips for the producer, then for the carrier."""
    outcome = apply_signature_batch(require_signer(body.company), body)
    status = get_reply_status(outcome.reply)
    response = build_json_response(outcome.reply, status)
    if status is HTTPStatus.SERVICE_UNAVAILABLE:
        response.retry_after = outcome.retry_after_seconds
    return response


@blueprint.post("/discarded-batches", responses={204: None})
def report_discarded_batch(body: SignatureBatch) -> Response:
    """Record in the pickup log that the driver discarded a batch."""
    discard_batch(require_membership(body.company), body)
    return build_empty_response()
