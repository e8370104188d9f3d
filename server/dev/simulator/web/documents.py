"""Short-lived links to a slip's PDF, which need no bearer token."""

from flask import Blueprint, Response, redirect, request
from flask.typing import ResponseReturnValue

from dev.simulator.pdf import render_pdf
from dev.simulator.web.context import get_base_url, get_register

blueprint = Blueprint("documents", __name__)


@blueprint.get("/download")
def download_pdf() -> ResponseReturnValue:
    register = get_register()
    slip_id = register.downloads.get_value(request.args.get("token", ""))
    if slip_id is None:
        return "Token invalide ou expiré.", 403
    slip = register.get_slip(slip_id, include_deleted=True)
    headers = {"Content-Disposition": f'attachment; filename="{slip.readable_id}.pdf"'}
    return Response(render_pdf(slip), headers=headers, mimetype="application/pdf")


@blueprint.get("/road-control/<token>")
def open_road_control_link(token: str) -> ResponseReturnValue:
    register = get_register()
    slip_id = register.road_controls.get_value(token)
    if slip_id is None:
        # The platform sends this refusal with HTTP 200.
        return "Vous n'êtes pas autorisé à accéder à ce bordereau."
    return redirect(f"{get_base_url()}/download?token={register.downloads.issue_token(slip_id)}")
