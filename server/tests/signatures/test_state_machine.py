"""Random interleavings of signatures, faults, crashes, token expiry and refreshes."""

import logging
import re
from dataclasses import dataclass, field
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from structlog.testing import capture_logs

from dev.simulator import Fault, builders
from paraphe.clock import get_current_time
from paraphe.database import Model
from paraphe.extensions import db
from paraphe.signatures.locks import LEASE_DURATION
from tests.signatures.crashes import send_and_crash
from tests.support.batches import build_batch, build_replacement, send_batch

SLIP_COUNT = 5
RIGHT_CODE = "9073"
OTHER_CODE = "6158"
# A code inside a longer run of digits or letters is part of an id, a hash or a time.
CODE_PATTERN = re.compile(rf"(?<![\w.\-+/])({RIGHT_CODE}|{OTHER_CODE})(?![\w\-+/=])")

faults = st.none() | st.builds(
    Fault,
    kind=st.sampled_from(["drop_reply", "bad_gateway", "not_json", "internal_error", "rate_limit"]),
    operation=st.sampled_from(["form", "updateForm", "signTransportForm", "signTransportForm"]),
    count=st.just(1),
    skip=st.integers(0, 1),
    probability=st.none(),
    seconds=st.just(1),
)


@dataclass
class Phone:
    """The app's queue, reduced to what it does with each reply."""

    client: object
    queue: list = field(default_factory=list)


class SigningMachine(RuleBasedStateMachine):
    def __init__(self, app, simulator, sign_in, advance_time):
        super().__init__()
        self.app, self.simulator, self.advance_time = app, simulator, advance_time
        self.register = simulator.prod
        simulator.faults.clear()
        simulator.log.clear()
        self.carrier = builders.add_carrier(self.register)
        producer = builders.add_company(self.register, security_code=int(RIGHT_CODE))
        self.slips = [
            builders.add_slip(
                self.register, self.carrier, producer, later_carriers=[self.carrier] * (index % 2)
            )
            for index in range(SLIP_COUNT)
        ]
        self.phones = [Phone(sign_in(self.carrier)) for _ in range(2)]
        # Each phone signs from the route that it stored at the depot.
        self.depot_batch = build_batch(self.phones[0].client, self.carrier, self.slips)
        self.batches = []
        self.signing_batches = {}

    @rule(
        phone_index=st.integers(0, 1),
        slip_indexes=st.sets(st.integers(0, SLIP_COUNT - 1), min_size=1, max_size=3),
        code=st.sampled_from([RIGHT_CODE, RIGHT_CODE, OTHER_CODE]),
        quantity_type=st.sampled_from(["ESTIMATED", "REAL"]),
    )
    def queue_batch(self, phone_index, slip_indexes, code, quantity_type):
        slip_ids = [self.slips[index].id for index in sorted(slip_indexes)]
        batch_number = len(self.batches) + 1
        batch = self.depot_batch | {
            "id": str(uuid4()),
            "slipIds": slip_ids,
            "quantities": dict.fromkeys(slip_ids, str(1 + batch_number)),
            "slipDetails": {
                slip_id: self.depot_batch["slipDetails"][slip_id] | {"quantityType": quantity_type}
                for slip_id in slip_ids
            },
            "producerCode": code,
            "driverName": f"Driver {batch_number}",
            "signedAt": get_current_time().isoformat(),
        }
        self.batches.append(batch)
        self.phones[phone_index].queue.append(batch)

    @initialize(data=st.data())
    def queue_first_batches(self, data):
        for phone_index in range(2):
            slip_indexes = data.draw(
                st.sets(st.integers(0, SLIP_COUNT - 1), min_size=2, max_size=3)
            )
            self.queue_batch(
                phone_index,
                slip_indexes,
                data.draw(st.sampled_from([RIGHT_CODE, OTHER_CODE])),
                "REAL",
            )

    def has_queued_batch(self):
        return any(phone.queue for phone in self.phones)

    def draw_phone(self, data):
        indexes = [index for index, phone in enumerate(self.phones) if phone.queue]
        return self.phones[data.draw(st.sampled_from(indexes))]

    @precondition(has_queued_batch)
    @rule(data=st.data(), fault=faults, is_reply_lost=st.booleans())
    def send(self, data, fault, is_reply_lost):
        phone = self.draw_phone(data)
        if fault is not None:
            self.simulator.faults.add(fault)
        response = send_batch(phone.client, phone.queue[0])
        self.simulator.faults.clear()
        if not is_reply_lost:
            self.handle_reply(phone, response)

    @precondition(has_queued_batch)
    @rule(data=st.data(), signed_slip_count=st.integers(0, 2))
    def crash(self, data, signed_slip_count):
        phone = self.draw_phone(data)
        send_and_crash(phone.client, phone.queue[0], signed_slip_count)

    @rule(seconds=st.sampled_from([5, 70, 130, 7200]))
    def wait(self, seconds):
        self.advance_time(seconds)

    @rule(phone_index=st.integers(0, 1))
    def refresh(self, phone_index):
        client = self.phones[phone_index].client
        response = client.get("/route", query_string={"company": self.carrier.org_id})
        if response.status_code == 200:
            unsigned_ids = {
                slip["id"] for slip in response.json["slips"] if slip["status"] != "SENT"
            }
            assert not unsigned_ids & self.signing_batches.keys()

    def handle_reply(self, phone, response):
        assert response.status_code in {200, 401, 409, 422, 503}, response.text
        batch = phone.queue[0]
        if response.status_code == 401:
            phone.client.refresh_tokens()
            return
        for result in response.json.get("results", []):
            if result["outcome"] == "SIGNED":
                first_batch = self.signing_batches.setdefault(result["slipId"], batch)
                assert first_batch["driverName"] == batch["driverName"]
        if response.status_code == 503:
            if response.json.get("isCodeNeeded") is False:
                phone.queue[0] = batch | {"producerCode": None}
        elif response.status_code == 422:
            assert (response.json["error"], batch["producerCode"]) == (
                "PRODUCER_CODE_REFUSED",
                OTHER_CODE,
            )
            phone.queue[0] = build_replacement(batch, producerCode=RIGHT_CODE)
        else:
            phone.queue.pop(0)

    @invariant()
    def check_nothing_is_applied_twice(self):
        log = self.simulator.log
        assert set(log.emission_counts.values()) | set(log.transport_counts.values()) <= {1}
        assert {leg_index for _, leg_index in log.transport_counts} <= {0}

    def teardown(self):
        self.drain_queues()
        self.check_nothing_is_applied_twice()
        self.check_nothing_is_lost()

    def drain_queues(self):
        for phone in self.phones:
            # A batch can meet an expired token, a lock-out and a refused code before it is signed.
            for _ in range(5 * len(phone.queue)):
                if phone.queue:
                    self.advance_time(LEASE_DURATION)
                    self.handle_reply(phone, send_batch(phone.client, phone.queue[0]))
        assert not self.has_queued_batch()

    def check_nothing_is_lost(self):
        queued_ids = {slip_id for batch in self.batches for slip_id in batch["slipIds"]}
        assert self.signing_batches.keys() == queued_ids
        for slip_id, batch in self.signing_batches.items():
            slip = self.register.get_slip(slip_id)
            assert slip.taken_over_by == batch["driverName"]
            assert slip.taken_over_at.isoformat() == batch["signedAt"]
            assert slip.waste_details.quantity == float(batch["quantities"][slip_id])


def dump_database(app):
    with app.app_context():
        return repr(
            [
                tuple(row)
                for table in Model.metadata.sorted_tables
                for row in db.session.execute(select(table))
            ]
        )


@pytest.mark.usefixtures("no_lock_wait")
def test_no_signature_is_lost_or_repeated_and_no_code_is_kept(
    app, simulator, sign_in, advance_time, caplog
):
    simulator.rate_limit = None
    caplog.set_level(logging.DEBUG)
    machine_settings = settings(
        max_examples=12,
        stateful_step_count=14,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )

    with capture_logs() as logs:
        run_state_machine_as_test(
            lambda: SigningMachine(app, simulator, sign_in, advance_time), settings=machine_settings
        )

    assert "batch_attempted" in repr(logs)
    assert CODE_PATTERN.search(repr(logs) + caplog.text) is None
    assert CODE_PATTERN.search(dump_database(app)) is None
