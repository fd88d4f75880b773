from typing import Literal
from uuid import UUID

from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, FreeText, Instant, Name


class ReferralContent(ApiModel):
    pregnancy_id: UUID
    referred_at: Instant
    destination: Name
    reason: FreeText
    treatment: FreeText | None = None
    is_refused: bool = False
    returned_at: Instant | None = None


class ReferralRecord(ReferralContent, RecordMetadata):
    record_type: Literal["referral"]
