from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purnama.ctg.schemas import CtgStatus, CtgWarning
from purnama.database import Base
from purnama.records.models import Record

MIN_DURATION_SEC = 600
MAX_SIGNAL_LOSS_PERCENT = 20
SERIES_GROUP = "series"


class CtgSession(Base):
    __tablename__ = "ctg_sessions"
    # Identifies a retried upload, and orders a facility's list.
    __table_args__ = (UniqueConstraint("facility_id", "started_at", "midwife_id", "device_serial"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"))
    midwife_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_serial: Mapped[str]
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    patient_id: Mapped[UUID | None] = mapped_column(ForeignKey("records.id"))
    pregnancy_id: Mapped[UUID | None] = mapped_column(ForeignKey("records.id"), index=True)
    # Set by the first link and never cleared, so a colleague who undoes a link can correct it.
    is_shared_with_facility: Mapped[bool] = mapped_column(default=False)
    # The consultation that locks the link. A withdrawal clears it.
    consultation_id: Mapped[UUID | None]

    signal_loss_percent: Mapped[float]
    baseline_bpm: Mapped[int | None]
    variability_bpm: Mapped[float | None]
    deceleration_count: Mapped[int | None]
    acceleration_count: Mapped[int | None]

    fhr: Mapped[list[int | None]] = mapped_column(JSONB, deferred_group=SERIES_GROUP)
    toco: Mapped[list[int | None]] = mapped_column(JSONB, deferred_group=SERIES_GROUP)
    baseline_series_bpm: Mapped[list[int]] = mapped_column(JSONB, deferred_group=SERIES_GROUP)
    decelerations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred_group=SERIES_GROUP)
    accelerations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred_group=SERIES_GROUP)

    patient: Mapped[Record | None] = relationship(foreign_keys=patient_id, lazy="selectin")

    @property
    def patient_name(self) -> str | None:
        return self.patient.content["name"] if self.patient else None

    @property
    def status(self) -> CtgStatus:
        if self.consultation_id:
            return "sent"
        return "linked" if self.pregnancy_id else "unlinked"

    @property
    def warnings(self) -> list[CtgWarning]:
        warnings: list[CtgWarning] = []
        if self.duration_sec < MIN_DURATION_SEC:
            warnings.append("short_trace")
        if self.baseline_bpm is None:
            warnings.append("no_fhr")
        elif self.signal_loss_percent > MAX_SIGNAL_LOSS_PERCENT:
            warnings.append("signal_loss")
        return warnings
