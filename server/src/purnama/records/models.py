from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class Record(Base):
    """A record of any type. One table gives the download one index in revision order."""

    __tablename__ = "records"
    __table_args__ = (
        UniqueConstraint("facility_id", "revision"),
        Index(None, "facility_id", "nik", unique=True, postgresql_where=text("nik IS NOT NULL")),
        # Covers the patient search, which then reads no table row that it does not return.
        Index(
            "ix_records_patient_search",
            "facility_id",
            "is_archived",
            "search_name",
            "id",
            "nik",
            postgresql_where=text("search_name IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"))
    record_type: Mapped[str]
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("records.id"), index=True)
    # Null for a patient and for a pregnancy.
    pregnancy_id: Mapped[UUID | None] = mapped_column(ForeignKey("records.id"), index=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    revision: Mapped[int] = mapped_column(BigInteger)
    # The camelCase JSON of the type's content schema, without nulls.
    content: Mapped[dict[str, Any]]
    # `{field: {updatedBy, updatedAt, isAutomatic}}` for each field that changed after the create.
    field_updates: Mapped[dict[str, Any]] = mapped_column(default=dict)
    amendments: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    updated_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    # Generated from a patient's content for the indexes; null for every other type.
    is_archived: Mapped[bool | None] = mapped_column(
        Computed("(content -> 'archived')::boolean", persisted=True)
    )
    nik: Mapped[str | None] = mapped_column(Computed("content ->> 'nik'", persisted=True))
    search_name: Mapped[str | None] = mapped_column(
        Computed("lower(content ->> 'name')", persisted=True)
    )


class RecordAlias(Base):
    """The id that a phone allocated for a record which another phone had already created."""

    __tablename__ = "record_aliases"

    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(ForeignKey("records.id"))
