"""Stored sites and site imports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import ORG_ID_LENGTH, USER_ID_LENGTH, Model
from paraphe.schemas import Environment, Position
from paraphe.sites.keys import POINT_ID_LENGTH
from paraphe.sites.schemas import MAX_NOTE_LENGTH


class Site(Model):
    """What one carrier company knows about one collection point."""

    __tablename__ = "sites"

    environment: Mapped[Environment] = mapped_column(primary_key=True)
    company_org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH), primary_key=True)
    point_id: Mapped[str] = mapped_column(String(POINT_ID_LENGTH), primary_key=True)
    origin_org_id: Mapped[str | None] = mapped_column(String(ORG_ID_LENGTH))
    address: Mapped[str] = mapped_column(Text)
    latitude: Mapped[float | None] = mapped_column(Double)
    longitude: Mapped[float | None] = mapped_column(Double)
    # Time of the pickup at which the position was measured.
    position_measured_at: Mapped[datetime | None]
    # Time of the driver's correction or of the import. Once set, pickups keep the position.
    position_edited_at: Mapped[datetime | None]
    access_note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    note_edited_at: Mapped[datetime | None]

    @property
    def position(self) -> Position | None:
        if self.latitude is None or self.longitude is None:
            return None
        return Position(latitude=self.latitude, longitude=self.longitude)


class SiteImport(Model):
    """A previewed file. Its content stays in the upload directory until it is confirmed."""

    __tablename__ = "site_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    environment: Mapped[Environment]
    company_org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH))
    user_id: Mapped[str] = mapped_column(String(USER_ID_LENGTH))
    expires_at: Mapped[datetime]
    # The confirmation's reply as JSON, for a confirmation that is sent again.
    counts_json: Mapped[str | None] = mapped_column(Text)
