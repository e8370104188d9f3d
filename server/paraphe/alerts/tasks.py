"""Delivery of the alerts in the outbox."""

from datetime import timedelta

import structlog
from celery import shared_task
from sqlalchemy import ColumnElement, select

from paraphe.alerts.messages import build_alert_message
from paraphe.alerts.models import Alert, AlertStatus
from paraphe.alerts.outbox import find_recipient
from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.mail import send_mail
from paraphe.signatures.models import BatchRecord
from paraphe.tasks import TASK_TIME_LIMIT_SECONDS, enqueue

# Longer than a task can run, so that an attempt has ended before the next one is due.
FIRST_RETRY_DELAY = timedelta(seconds=TASK_TIME_LIMIT_SECONDS + 60)
# The delay doubles each time: the last attempt comes about 25 hours after the first.
MAX_ATTEMPT_COUNT = 9
MAX_SWEEP_ALERT_COUNT = 500

logger = structlog.get_logger(__name__)


def build_due_condition() -> ColumnElement[bool]:
    return (Alert.status == AlertStatus.PENDING) & (Alert.due_at <= get_current_time())


@shared_task
def send_due_alerts() -> None:
    """Queue the alerts whose task was lost or whose last attempt failed."""
    query = select(Alert.batch_record_id).where(build_due_condition()).order_by(Alert.due_at)
    for batch_record_id in db.session.scalars(query.limit(MAX_SWEEP_ALERT_COUNT)).all():
        enqueue(send_alert, batch_record_id)


@shared_task
def send_alert(batch_record_id: int) -> None:
    """Send the batch's alert if it is due. A duplicate of this task does nothing."""
    alert = claim_alert(batch_record_id)
    if alert is not None:
        alert.status = deliver_alert(alert)
        db.session.commit()


def claim_alert(batch_record_id: int) -> Alert | None:
    """Count an attempt and schedule the next one, which also covers a worker killed mid-send."""
    query = select(Alert).filter_by(batch_record_id=batch_record_id).where(build_due_condition())
    alert = db.session.scalar(query.with_for_update())
    if alert is None:
        return None
    alert.due_at = get_current_time() + FIRST_RETRY_DELAY * 2**alert.attempt_count
    alert.attempt_count += 1
    if alert.attempt_count == MAX_ATTEMPT_COUNT:
        alert.status = AlertStatus.FAILED
    db.session.commit()
    return alert


def deliver_alert(alert: Alert) -> AlertStatus:
    """Send the mail, and return the alert's new status."""
    record = db.session.get_one(BatchRecord, alert.batch_record_id)
    recipient = find_recipient(record.environment, record.company_org_id)
    db.session.commit()
    if recipient is None:
        return AlertStatus.CANCELED
    try:
        send_mail(build_alert_message(record, recipient.email))
    except OSError as error:
        # The text of an SMTP error can quote the address.
        logger.warning(
            "alert_not_sent",
            batch_id=str(record.batch_id),
            attempt_count=alert.attempt_count,
            status=alert.status,
            error_type=type(error).__name__,
        )
        return alert.status
    return AlertStatus.SENT
