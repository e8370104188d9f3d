"""Records alerts in MySQL, so that none depends on the broker being up."""

from sqlalchemy import insert

from paraphe.alerts.models import Alert, AlertRecipient, AlertStatus
from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.schemas import Environment
from paraphe.signatures.models import BatchRecord


def find_recipient(environment: Environment, company_org_id: str) -> AlertRecipient | None:
    return db.session.get(AlertRecipient, (environment, company_org_id))


def add_alert(record: BatchRecord) -> bool:
    """Add the batch's alert to the caller's transaction, and return whether it is new.

    A sandbox batch, or one whose company has no alert address, gets none.
    """
    if record.environment is Environment.SANDBOX:
        return False
    if find_recipient(record.environment, record.company_org_id) is None:
        return False
    statement = insert(Alert).values(
        batch_record_id=record.id,
        status=AlertStatus.PENDING,
        attempt_count=0,
        due_at=get_current_time(),
    )
    return db.session.connection().execute(statement.prefix_with("IGNORE")).rowcount == 1
