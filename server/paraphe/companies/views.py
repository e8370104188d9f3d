"""GET /companies."""

from flask import Response

from paraphe.auth.authentication import get_current_session
from paraphe.companies.memberships import refresh_companies
from paraphe.companies.schemas import CompaniesReply
from paraphe.extensions import limiter
from paraphe.openapi import create_blueprint
from paraphe.replies import build_json_response

blueprint = create_blueprint("companies", __name__)


@blueprint.get("/companies", responses={200: CompaniesReply})
@limiter.limit("30/minute")
def list_companies() -> Response:
    """List the user's carriers, as the platform has them now."""
    companies = refresh_companies(get_current_session())
    carriers = [company for company in companies if company.is_carrier]
    carriers.sort(key=lambda company: company.name.casefold())
    return build_json_response(CompaniesReply(companies=carriers))
