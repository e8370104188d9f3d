"""A company's alert address."""

from flask import Response
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from paraphe.alerts.models import AlertRecipient
from paraphe.alerts.outbox import find_recipient
from paraphe.alerts.schemas import AlertSettings
from paraphe.companies.memberships import require_manager
from paraphe.extensions import db
from paraphe.openapi import create_blueprint
from paraphe.replies import build_json_response
from paraphe.schemas import CompanyQuery

blueprint = create_blueprint("alerts", __name__)


@blueprint.get("/alert-settings", responses={200: AlertSettings})
def get_alert_settings(query: CompanyQuery) -> Response:
    """Get the address that receives the company's alerts."""
    membership = require_manager(query.company)
    recipient = find_recipient(membership.environment, membership.org_id)
    return build_json_response(AlertSettings(email=recipient.email if recipient else None))


@blueprint.put("/alert-settings", responses={200: AlertSettings})
def set_alert_settings(query: CompanyQuery, body: AlertSettings) -> Response:
    """Set or remove the address that receives the company's alerts."""
    membership = require_manager(query.company)
    key = {"environment": membership.environment, "company_org_id": membership.org_id}
    if body.email is None:
        db.session.execute(delete(AlertRecipient).filter_by(**key))
    else:
        statement = insert(AlertRecipient).values(**key, email=body.email)
        db.session.execute(statement.on_duplicate_key_update(email=body.email))
    db.session.commit()
    return build_json_response(body)
