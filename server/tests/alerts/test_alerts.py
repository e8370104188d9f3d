from datetime import timedelta
from unittest.mock import Mock, patch

import pytest

from dev.simulator import Fault, builders
from paraphe.alerts import tasks
from paraphe.clock import get_current_time
from paraphe.signatures import batches
from paraphe.signatures.retention import purge_batches
from paraphe.tasks import enqueue
from tests.support.batches import (
    PRODUCER_CODE,
    WRONG_CODE,
    build_batch,
    discard_batch,
    send_batch,
    sign_slips,
)

OFFICE_EMAIL = "exploitation@transports.example.com"


def set_alert_email(client, company, email):
    return client.put(
        "/alert-settings", query_string={"company": company.org_id}, json={"email": email}
    )


def get_alert_settings(client, company):
    return client.get("/alert-settings", query_string={"company": company.org_id})


@pytest.fixture
def slip(register, carrier, producer):
    return builders.add_slip(register, carrier, producer)


@pytest.fixture
def refused_batch(driver, manager, carrier, slip, run_tasks):
    """A batch that the platform will refuse, in a company that has an alert address."""
    set_alert_email(manager, carrier, OFFICE_EMAIL)
    return build_batch(driver, carrier, [slip], producerCode="6158")


@pytest.fixture
def sweep_alerts(app, run_tasks, time_machine):
    def sweep_after(delay):
        time_machine.move_to(get_current_time() + delay)
        with app.app_context():
            enqueue(tasks.send_due_alerts)
        run_tasks()

    return sweep_after


def test_manager_sets_and_removes_the_address(manager, carrier):
    set_alert_email(manager, carrier, "ancien@transports.example.com")
    set_alert_email(manager, carrier, OFFICE_EMAIL)
    assert get_alert_settings(manager, carrier).json == {"email": OFFICE_EMAIL}

    set_alert_email(manager, carrier, None)
    assert get_alert_settings(manager, carrier).json == {"email": None}


def test_driver_can_neither_read_nor_set_the_address(driver, carrier):
    responses = [
        get_alert_settings(driver, carrier),
        set_alert_email(driver, carrier, OFFICE_EMAIL),
    ]

    assert [response.json["error"] for response in responses] == ["MANAGER_ROLE_REQUIRED"] * 2


def test_address_does_not_cross_a_company_or_an_environment(manager, sign_in, carrier, simulator):
    set_alert_email(manager, carrier, OFFICE_EMAIL)
    companies = {
        "prod": builders.add_carrier(simulator.prod),
        "sandbox": builders.add_carrier(simulator.sandbox, siret=carrier.siret),
    }

    for environment, company in companies.items():
        other_manager = sign_in(company, role="ADMIN", environment=environment)
        assert get_alert_settings(other_manager, company).json == {"email": None}


@pytest.mark.parametrize(
    "email",
    [
        "office",
        "andré@example.com",
        "a@example.com, b@example.com",
        "a@example.com\nBcc: b@example.com",
    ],
)
def test_invalid_address_is_refused(email, manager, carrier):
    assert set_alert_email(manager, carrier, email).json["fields"][0]["field"] == "email"


def test_mail_names_the_slip_and_the_cause(driver, slip, refused_batch, run_tasks, outbox):
    send_batch(driver, refused_batch)
    run_tasks()

    [message] = outbox
    assert (message.recipients, message.html) == ([OFFICE_EMAIL], None)
    assert f"- {slip.readable_id} : Non signé. Code producteur refusé" in message.body


def test_mail_holds_no_code(driver, refused_batch, run_tasks, outbox):
    send_batch(driver, refused_batch)
    run_tasks()

    assert refused_batch["producerCode"] not in outbox[0].subject + outbox[0].body


def test_typed_text_adds_no_header_and_no_line(app, driver, refused_batch, run_tasks, outbox):
    send_batch(driver, refused_batch | {"pointName": "Atelier\r\nBcc: b@example.com"})
    run_tasks()

    assert "Point de collecte : Atelier Bcc: b@example.com" in outbox[0].body.splitlines()
    assert "Atelier" not in outbox[0].subject


def test_repeated_then_discarded_batch_gives_one_mail(
    driver, refused_batch, run_tasks, sweep_alerts, outbox
):
    send_batch(driver, refused_batch)
    run_tasks()
    send_batch(driver, refused_batch)
    discard_batch(driver, refused_batch)

    sweep_alerts(timedelta(days=1))

    assert len(outbox) == 1


def test_task_and_sweep_together_give_one_mail(driver, refused_batch, sweep_alerts, outbox):
    send_batch(driver, refused_batch)

    sweep_alerts(timedelta(0))

    assert len(outbox) == 1


def test_batch_discarded_before_it_arrived_gives_a_mail(driver, refused_batch, run_tasks, outbox):
    discard_batch(driver, refused_batch)
    run_tasks()

    assert "État : Abandonné par le chauffeur" in outbox[0].body


def test_signed_batch_gives_no_mail(driver, refused_batch, sweep_alerts, outbox):
    assert send_batch(driver, refused_batch | {"producerCode": PRODUCER_CODE}).status_code == 200
    sweep_alerts(timedelta(0))

    assert outbox == []


def test_retryable_batch_gives_no_mail(driver, simulator, refused_batch, sweep_alerts, outbox):
    simulator.faults.add(Fault("bad_gateway"))
    assert send_batch(driver, refused_batch).status_code == 503
    sweep_alerts(timedelta(0))

    assert outbox == []


def test_sandbox_gives_no_mail(sign_in, simulator, sweep_alerts, outbox):
    carrier = builders.add_carrier(simulator.sandbox)
    trainer = sign_in(carrier, role="ADMIN", environment="sandbox")
    set_alert_email(trainer, carrier, OFFICE_EMAIL)
    slip = builders.add_slip(simulator.sandbox, carrier)

    assert sign_slips(trainer, carrier, [slip], producerCode=WRONG_CODE).status_code == 422
    sweep_alerts(timedelta(0))

    assert outbox == []


def test_removed_address_gets_no_pending_mail(
    driver, manager, carrier, refused_batch, run_tasks, outbox
):
    send_batch(driver, refused_batch)
    set_alert_email(manager, carrier, None)
    run_tasks()

    assert outbox == []


def test_mail_is_sent_although_its_task_was_lost(
    driver, refused_batch, sweep_alerts, outbox, monkeypatch
):
    monkeypatch.setattr(batches, "enqueue", Mock())
    send_batch(driver, refused_batch)

    sweep_alerts(timedelta(minutes=1))

    assert len(outbox) == 1


def test_mail_is_retried_after_an_smtp_failure(
    driver, refused_batch, run_tasks, sweep_alerts, outbox
):
    send_batch(driver, refused_batch)
    with patch.object(tasks, "send_mail", side_effect=ConnectionRefusedError):
        run_tasks()

    sweep_alerts(tasks.FIRST_RETRY_DELAY)

    assert len(outbox) == 1


def test_retries_are_bounded(driver, refused_batch, sweep_alerts):
    send_batch(driver, refused_batch)

    with patch.object(tasks, "send_mail", side_effect=ConnectionRefusedError) as send_mail:
        for _ in range(tasks.MAX_ATTEMPT_COUNT + 2):
            sweep_alerts(timedelta(days=2))

    assert send_mail.call_count == tasks.MAX_ATTEMPT_COUNT


def test_purged_batch_takes_its_alert_with_it(app, driver, refused_batch, run_tasks, outbox):
    send_batch(driver, refused_batch)

    with app.app_context():
        assert purge_batches(get_current_time() + timedelta(days=1)) == 1
    run_tasks()

    assert outbox == []
