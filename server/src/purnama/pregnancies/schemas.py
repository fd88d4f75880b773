from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, CalendarDate
from purnama.sessions.measurements import BloodLossMl, DeliveryMode, Newborns, WeightKg

GestationalCategory = Literal["preterm", "term", "serotinus"]
PregnancyStatus = Literal["pregnant", "intrapartum", "postnatal", "closed"]


class PregnancyOutcome(ApiModel):
    type: Literal["live_birth", "stillbirth", "miscarriage"]
    date: CalendarDate
    delivery_mode: DeliveryMode | None = None
    delivery_location: Literal["hospital", "puskesmas", "clinic", "pmb", "home", "other"] | None = (
        None
    )
    blood_loss_ml: BloodLossMl | None = None
    newborns: Newborns | None = None


class PregnancyContent(ApiModel):
    patient_id: UUID
    registered_on: CalendarDate
    gravida: Annotated[int, Field(ge=1, le=20)]
    para: Annotated[int, Field(ge=0, le=20)]
    abortus: Annotated[int, Field(ge=0, le=20)]
    lmp: CalendarDate | None = None
    edd_override: CalendarDate | None = None
    last_birth_date: CalendarDate | None = None
    pre_pregnancy_weight_kg: WeightKg | None = None
    has_previous_caesarean: bool = False
    outcome: PregnancyOutcome | None = None
    closed_on: CalendarDate | None = None
    closure_reason: (
        Literal["completed", "maternal_death", "transferred_out", "lost_to_follow_up"] | None
    ) = None


class PregnancyRecord(PregnancyContent, RecordMetadata):
    record_type: Literal["pregnancy"]


class Gestation(ApiModel):
    edd: CalendarDate | None
    ga_days: int | None
    category: GestationalCategory | None
    status: PregnancyStatus


class PregnancyView(PregnancyRecord, Gestation):
    pass
