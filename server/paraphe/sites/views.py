"""Site corrections by drivers, and the site list of managers."""

from flask import Response, request

from paraphe.companies.memberships import require_manager, require_signer
from paraphe.error_codes import ErrorReply
from paraphe.extensions import limiter
from paraphe.live.events import notify_route_changed
from paraphe.openapi import create_blueprint, describe_file_reply
from paraphe.replies import build_empty_response, build_json_response
from paraphe.route.snapshots import CarrierAccess, load_content
from paraphe.schemas import CompanyQuery
from paraphe.sites.export import build_sites_export
from paraphe.sites.imports import confirm_import, preview_import
from paraphe.sites.schemas import (
    MAX_IMPORT_BYTES,
    SiteEdit,
    SiteImportCounts,
    SiteImportForm,
    SiteImportPath,
    SiteImportPreview,
)
from paraphe.sites.store import apply_site_edit

MULTIPART_OVERHEAD_BYTES = 16 * 1024
FILE_RATE_LIMIT = "20/minute"

blueprint = create_blueprint("sites", __name__)


@blueprint.before_request
def allow_large_upload() -> None:
    if request.endpoint == "sites.preview_site_import":
        request.max_content_length = MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/sites/edits", responses={204: None})
def edit_site(query: CompanyQuery, body: SiteEdit) -> Response:
    """Correct a site's position or access note for the whole company."""
    membership = require_signer(query.company)
    apply_site_edit(membership.environment, membership.org_id, body)
    notify_route_changed(membership.environment, membership.org_id)
    return build_empty_response()


@blueprint.get("/sites/export", responses={200: describe_file_reply("text/csv")})
@limiter.limit(FILE_RATE_LIMIT)
def export_sites(query: CompanyQuery) -> Response:
    """Export the stored sites and the route's points as CSV."""
    membership = require_manager(query.company)
    open_slips = load_content(CarrierAccess.from_membership(membership)).slips
    return build_sites_export(membership, open_slips)


@blueprint.post("/sites/imports", responses={200: SiteImportPreview})
@limiter.limit(FILE_RATE_LIMIT)
def preview_site_import(query: CompanyQuery, form: SiteImportForm) -> Response:
    """Upload a CSV site list, and get its errors or what it would change."""
    return build_json_response(preview_import(require_manager(query.company), form.file))


@blueprint.post(
    "/sites/imports/<id>/confirmation", responses={200: SiteImportCounts, 404: ErrorReply}
)
@limiter.limit(FILE_RATE_LIMIT)
def confirm_site_import(path: SiteImportPath, query: CompanyQuery) -> Response:
    """Apply a previewed import, entirely or not at all."""
    membership = require_manager(query.company)
    counts = confirm_import(membership, path.id)
    if counts.created_count or counts.updated_count:
        notify_route_changed(membership.environment, membership.org_id)
    return build_json_response(counts)
