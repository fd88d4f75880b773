from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purnama.auth.models import User
from purnama.consultations.schemas import ConsultationStatus
from purnama.ctg.models import CtgSession
from purnama.database import Base
from purnama.records.models import Record
from purnama.records.schemas import Conclusion


class Consultation(Base):
    __tablename__ = "consultations"
    __table_args__ = (
        Index(None, "facility_id", "updated_at"),
        Index(None, "obstetrician_id", "updated_at"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"))
    ctg_id: Mapped[UUID] = mapped_column(ForeignKey("ctg_sessions.id"))
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("records.id"))
    pregnancy_id: Mapped[UUID] = mapped_column(ForeignKey("records.id"))
    midwife_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    obstetrician_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ConsultationStatus] = mapped_column(Text)
    question: Mapped[str]
    # The JSON of a ConsultationSummary.
    summary: Mapped[dict[str, Any]]
    conclusion: Mapped[Conclusion | None] = mapped_column(Text)
    advice: Mapped[str | None]
    # Incremented under the row lock by each message and by the answer.
    sequence_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Null unless the status is "claimed".
    claim_expires_at: Mapped[datetime | None]
    answered_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    ctg: Mapped[CtgSession] = relationship(lazy="selectin")
    patient: Mapped[Record] = relationship(foreign_keys=patient_id, lazy="selectin")
    midwife: Mapped[User] = relationship(foreign_keys=midwife_id, lazy="selectin")
    obstetrician: Mapped[User | None] = relationship(foreign_keys=obstetrician_id, lazy="selectin")

    @property
    def patient_name(self) -> str:
        return str(self.patient.content["name"])

    @property
    def ga_days(self) -> int | None:
        return self.summary.get("gaDays")

    @property
    def is_in_labour(self) -> bool:
        return self.summary["labour"] is not None

    @property
    def is_high_risk(self) -> bool:
        return bool(self.summary["isHighRisk"])


class Message(Base):
    __tablename__ = "consultation_messages"
    __table_args__ = (UniqueConstraint("consultation_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    consultation_id: Mapped[UUID] = mapped_column(ForeignKey("consultations.id"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    sender_role: Mapped[str]
    text: Mapped[str]
    sent_at: Mapped[datetime]

    sender: Mapped[User] = relationship(lazy="selectin")


class ReadMark(Base):
    """The consultation's `sequence_number` when the user last saw it."""

    __tablename__ = "consultation_read_marks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    consultation_id: Mapped[UUID] = mapped_column(ForeignKey("consultations.id"), primary_key=True)
    sequence_number: Mapped[int]
