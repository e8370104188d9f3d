"""Site corrections and CSV imports."""

from enum import StrEnum
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import BaseModel, Field, field_validator
from werkzeug import datastructures

from paraphe.schemas import ApiModel, OrgId, Position, Timestamp

MAX_ADDRESS_LENGTH = 1000
MAX_NOTE_LENGTH = 500
MAX_IMPORT_BYTES = 5 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 20_000


class SiteEdit(ApiModel):
    """A driver's correction. For each of position and note, the latest `editedAt` wins."""

    org_id: OrgId | None = Field(description="`orgId` of the point's origin.")
    address: str = Field(min_length=1, max_length=MAX_ADDRESS_LENGTH)
    position: Position | None = Field(description="Null keeps the stored position.")
    access_note: str | None = Field(
        max_length=MAX_NOTE_LENGTH, description="Null keeps the stored note; empty deletes it."
    )
    edited_at: Timestamp


class SiteImportForm(BaseModel):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def check_file(cls, value: object) -> object:
        # flask-openapi passes a text field through unchecked.
        if not isinstance(value, datastructures.FileStorage):
            raise ValueError("must be a file")
        return value


class SiteImportPath(ApiModel):
    id: UUID


class ImportErrorCode(StrEnum):
    # About the file
    FILE_NOT_CSV = "FILE_NOT_CSV"
    FILE_EMPTY = "FILE_EMPTY"
    TOO_MANY_ROWS = "TOO_MANY_ROWS"
    COLUMN_MISSING = "COLUMN_MISSING"
    COLUMN_DUPLICATED = "COLUMN_DUPLICATED"
    # About one row
    ROW_MALFORMED = "ROW_MALFORMED"
    SIRET_INVALID = "SIRET_INVALID"
    SIRET_ROUNDED = "SIRET_ROUNDED"
    ADDRESS_MISSING = "ADDRESS_MISSING"
    COORDINATE_INVALID = "COORDINATE_INVALID"
    COORDINATE_MISSING = "COORDINATE_MISSING"
    COORDINATES_SWAPPED = "COORDINATES_SWAPPED"
    TEXT_TOO_LONG = "TEXT_TOO_LONG"
    SITE_DUPLICATED = "SITE_DUPLICATED"


class SiteColumn(StrEnum):
    SIRET = "SIRET"
    ADDRESS = "ADDRESS"
    LATITUDE = "LATITUDE"
    LONGITUDE = "LONGITUDE"
    NOTE = "NOTE"


class SiteImportError(ApiModel):
    code: ImportErrorCode
    row_number: int | None = Field(description="As a spreadsheet numbers it; null for the file.")
    column: SiteColumn | None
    value: str | None


class SiteRow(ApiModel):
    org_id: str | None
    address: str
    position: Position | None
    access_note: str | None


class SiteImportCounts(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int


class SiteImportPreview(SiteImportCounts):
    import_id: UUID | None = Field(description="Null when the file has errors.")
    sample_rows: list[SiteRow] = Field(description="The first valid rows.")
    error_count: int
    errors: list[SiteImportError] = Field(description="The first 100 errors.")
