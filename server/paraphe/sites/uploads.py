"""Storage of an uploaded site list between its preview and its confirmation."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from flask_uploads import ALL, UploadSet
from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.sites.models import SiteImport

PREVIEW_LIFETIME = timedelta(hours=1)

# A phone's file picker can report any name, so the parser decides from the content.
site_uploads = UploadSet("sites", ALL)


def save_upload(import_id: UUID, upload: FileStorage) -> None:
    upload.stream.seek(0)
    site_uploads.save(upload, name=get_upload_path(import_id).name)


def get_upload_path(import_id: UUID) -> Path:
    return Path(site_uploads.path(f"{import_id.hex}.csv"))


def purge_site_imports() -> int:
    """Delete the expired imports and their files, and return their count."""
    query = select(SiteImport).where(SiteImport.expires_at <= get_current_time())
    expired_imports = db.session.scalars(query).all()
    for site_import in expired_imports:
        get_upload_path(site_import.id).unlink(missing_ok=True)
        db.session.delete(site_import)
    db.session.commit()
    return len(expired_imports)
