"""Preview and confirmation of a site import."""

from itertools import islice
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from werkzeug.datastructures import FileStorage

from paraphe.clock import get_current_time
from paraphe.companies.memberships import Membership
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError
from paraphe.extensions import db
from paraphe.schemas import Position
from paraphe.sites.csv_parser import parse_site_list
from paraphe.sites.csv_rows import ParsedSite
from paraphe.sites.models import Site, SiteImport
from paraphe.sites.schemas import MAX_IMPORT_BYTES, SiteImportCounts, SiteImportPreview, SiteRow
from paraphe.sites.store import select_sites
from paraphe.sites.uploads import PREVIEW_LIFETIME, get_upload_path, save_upload

SAMPLE_ROW_COUNT = 5
MAX_REPORTED_ERROR_COUNT = 100
IMPORTED_COLUMNS = ["latitude", "longitude", "position_edited_at", "access_note", "note_edited_at"]


def preview_import(membership: Membership, upload: FileStorage) -> SiteImportPreview:
    """Report what importing `upload` would change, and keep it for confirmation if it is valid."""
    content = upload.stream.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"file exceeds {MAX_IMPORT_BYTES} bytes")
    site_list = parse_site_list(content)
    _, counts = compute_changes(membership, site_list.rows_by_point_id)
    return SiteImportPreview(
        **dict(counts),
        import_id=None if site_list.errors else create_import(membership, upload),
        sample_rows=[
            build_sample_row(row)
            for row in islice(site_list.rows_by_point_id.values(), SAMPLE_ROW_COUNT)
        ],
        error_count=len(site_list.errors),
        errors=site_list.errors[:MAX_REPORTED_ERROR_COUNT],
    )


def build_sample_row(row: ParsedSite) -> SiteRow:
    position = None
    if row.coordinates is not None:
        position = Position(latitude=row.coordinates[0], longitude=row.coordinates[1])
    return SiteRow(
        org_id=row.org_id, address=row.address, position=position, access_note=row.access_note
    )


def create_import(membership: Membership, upload: FileStorage) -> UUID:
    site_import = SiteImport(
        id=uuid4(),
        environment=membership.environment,
        company_org_id=membership.org_id,
        user_id=membership.user_id,
        expires_at=get_current_time() + PREVIEW_LIFETIME,
    )
    # The row comes first: the purge finds files through their rows.
    db.session.add(site_import)
    db.session.commit()
    save_upload(site_import.id, upload)
    return site_import.id


def confirm_import(membership: Membership, import_id: UUID) -> SiteImportCounts:
    """Apply the previewed import in one transaction. A repeated call returns the same counts."""
    site_import = db.session.scalar(
        select(SiteImport)
        .filter_by(
            id=import_id,
            environment=membership.environment,
            company_org_id=membership.org_id,
            user_id=membership.user_id,
        )
        .where(SiteImport.expires_at > get_current_time())
        .with_for_update()
    )
    if site_import is not None and site_import.counts_json is not None:
        return SiteImportCounts.model_validate_json(site_import.counts_json)
    upload_path = get_upload_path(import_id)
    if site_import is None or not upload_path.exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"import {import_id} does not exist or has expired")
    site_list = parse_site_list(upload_path.read_bytes())
    if site_list.errors:
        raise ApiError(ErrorCode.IMPORT_HAS_ERRORS, f"the file of import {import_id} has errors")

    changes, counts = compute_changes(membership, site_list.rows_by_point_id)
    if changes:
        write_changes(membership, changes)
    site_import.counts_json = counts.model_dump_json()
    db.session.commit()
    upload_path.unlink(missing_ok=True)
    return counts


def compute_changes(
    membership: Membership, rows_by_point_id: dict[str, ParsedSite]
) -> tuple[dict[str, ParsedSite], SiteImportCounts]:
    """Return the rows that change a site, each reduced to the values that differ, and counts."""
    query = select_sites(membership.environment, membership.org_id).with_only_columns(
        Site.point_id, Site.latitude, Site.longitude, Site.access_note
    )
    stored_values = {
        point_id: ((latitude, longitude), note)
        for point_id, latitude, longitude, note in db.session.execute(query)
    }
    changes = {}
    for point_id, row in rows_by_point_id.items():
        stored_coordinates, stored_note = stored_values.get(point_id, (None, None))
        coordinates = None if row.coordinates == stored_coordinates else row.coordinates
        note = None if row.access_note == stored_note else row.access_note
        if coordinates is not None or note is not None:
            changes[point_id] = ParsedSite(row.org_id, row.address, coordinates, note)
    updated_count = len(changes.keys() & stored_values.keys())
    return changes, SiteImportCounts(
        created_count=len(changes) - updated_count,
        updated_count=updated_count,
        unchanged_count=len(rows_by_point_id) - len(changes),
    )


def write_changes(membership: Membership, changes: dict[str, ParsedSite]) -> None:
    """Insert or update one site per entry of `changes`. A None value keeps the stored one."""
    now = get_current_time()
    values = [
        {
            "environment": membership.environment,
            "company_org_id": membership.org_id,
            "point_id": point_id,
            "origin_org_id": row.org_id,
            "address": row.address,
            "latitude": row.coordinates[0] if row.coordinates else None,
            "longitude": row.coordinates[1] if row.coordinates else None,
            "position_edited_at": now if row.coordinates else None,
            "access_note": row.access_note,
            "note_edited_at": now if row.access_note else None,
        }
        # In key order, two simultaneous imports cannot deadlock.
        for point_id, row in sorted(changes.items())
    ]
    statement = insert(Site)
    updates = {
        name: func.coalesce(statement.inserted[name], getattr(Site, name))
        for name in IMPORTED_COLUMNS
    }
    db.session.connection().execute(statement.on_duplicate_key_update(updates), values)
