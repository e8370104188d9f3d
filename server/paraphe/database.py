"""The declarative base and column types, which behave the same on MySQL and MariaDB."""

from datetime import UTC, datetime
from enum import Enum
from typing import Any
from uuid import UUID

import sqlalchemy
from sqlalchemy import Dialect, MetaData, TypeDecorator, Uuid
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase

from paraphe.schemas import normalize_timestamp

ORG_ID_LENGTH = 20
USER_ID_LENGTH = 32

# A server's defaults may be utf8mb3, which refuses an emoji, and case-insensitive, which merges
# distinct identifiers.
TABLE_OPTIONS: dict[str, Any] = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_bin",
}
# For caches and locks: tables whose rows describe the platform's state and can be read again.
TRANSIENT_TABLE_OPTIONS: dict[str, Any] = {**TABLE_OPTIONS, "info": {"is_transient": True}}


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with milliseconds.

    The value is truncated before it is sent, because MySQL rounds and MariaDB truncates.
    """

    impl = mysql.DATETIME(fsp=3)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else normalize_timestamp(value).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Model(DeclarativeBase):
    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (the base class declares it as a ClassVar)
        datetime: UtcDateTime(),
        UUID: Uuid(native_uuid=False),
        Enum: sqlalchemy.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
