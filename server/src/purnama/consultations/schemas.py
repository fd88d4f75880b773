from typing import Literal
from uuid import UUID

from pydantic import Field

from purnama.consultations.summary_schemas import ConsultationSummary
from purnama.ctg.schemas import CtgFigures, CtgFilter
from purnama.phone_numbers import PhoneNumber
from purnama.records.schemas import Conclusion
from purnama.schemas import ApiModel, FreeText, Instant

ConsultationStatus = Literal["open", "claimed", "answered", "closed", "withdrawn"]


class ConsultationRequest(ApiModel):
    id: UUID = Field(description="Allocated by the client, so that a retry creates nothing")
    ctg_id: UUID
    pregnancy_id: UUID = Field(description="The link that the midwife confirmed")
    question: FreeText
    callback_phone: PhoneNumber | None = Field(
        default=None, description="Replaces the account's phone number in the summary"
    )


class MessageRequest(ApiModel):
    id: UUID = Field(description="Allocated by the client, so that a retry creates nothing")
    text: FreeText


class ConsultationAnswer(ApiModel):
    conclusion: Conclusion
    advice: FreeText


class ReadMarkRequest(ApiModel):
    sequence_number: int = Field(ge=0, description="Of the consultation as it was displayed")


class ConsultationFilter(CtgFilter):
    status: list[ConsultationStatus] = Field(default=[], description="Empty selects every status")


class Participant(ApiModel):
    id: UUID
    name: str


class ConsultationMessage(ApiModel):
    id: UUID
    sender: Participant
    sender_role: Literal["midwife", "obstetrician"]
    text: str
    sent_at: Instant


class QueueItem(ApiModel):
    """What every obstetrician may see before a claim. It has no name and no free text."""

    id: UUID
    status: ConsultationStatus
    created_at: Instant
    ga_days: int | None
    is_in_labour: bool
    is_high_risk: bool
    ctg: CtgFigures


class ConsultationListItem(QueueItem):
    ctg_id: UUID
    patient_id: UUID
    patient_name: str
    pregnancy_id: UUID
    midwife: Participant
    obstetrician: Participant | None
    question: str
    conclusion: Conclusion | None
    advice: str | None
    updated_at: Instant
    claim_expires_at: Instant | None = Field(description="When a takeover becomes possible")
    answered_at: Instant | None
    closed_at: Instant | None = Field(description="When it was closed or withdrawn")
    sequence_number: int = Field(description="Counts the messages and the answer")
    unread_count: int = Field(default=0, description="The caller's unread messages and answer")


class ConsultationDetail(ConsultationListItem):
    summary: ConsultationSummary | None = Field(description="Null once withdrawn")
    messages: list[ConsultationMessage]
