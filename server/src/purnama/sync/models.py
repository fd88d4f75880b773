from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class AppliedOperation(Base):
    __tablename__ = "applied_operations"

    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(ForeignKey("records.id"))


class SyncEpoch(Base):
    """The table has exactly one row, which its migration inserts."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
