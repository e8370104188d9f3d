"""Stops a request as SIGKILL would: no result is stored and no lock is released."""

from contextlib import suppress
from unittest.mock import patch

from paraphe.signatures import batches
from paraphe.trackdechets import PlatformClient
from tests.support.batches import send_batch


class WorkerKilled(BaseException):
    pass


def send_and_crash(client, batch, signed_slip_count):
    """Send `batch`, and kill the worker after `signed_slip_count` slips or before its reply."""
    sign_pickup = PlatformClient.sign_pickup
    remaining_calls = iter(range(signed_slip_count))

    def sign_or_crash(*args):
        if next(remaining_calls, None) is None:
            raise WorkerKilled
        return sign_pickup(*args)

    with (
        patch.object(PlatformClient, "sign_pickup", sign_or_crash),
        patch.object(batches, "finish_attempt", side_effect=WorkerKilled),
        suppress(WorkerKilled),
    ):
        send_batch(client, batch)
