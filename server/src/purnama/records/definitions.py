"""The record types that a midwife writes, each with its schema, its parent and its rules."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from purnama.patients.rules import check_patient
from purnama.patients.schemas import PatientContent
from purnama.pregnancies.rules import check_pregnancy
from purnama.pregnancies.schemas import PregnancyContent
from purnama.records.context import WriteContext
from purnama.records.errors import RuleViolationError
from purnama.records.schemas import RecordType
from purnama.records.validation import Candidate
from purnama.referrals.rules import check_referral
from purnama.referrals.schemas import ReferralContent
from purnama.risks.rules import check_manual_risk
from purnama.risks.schemas import ManualRiskContent
from purnama.schemas import ApiModel
from purnama.sessions.rules import check_session
from purnama.sessions.schemas import SESSION_SCHEMA_BY_TYPE, BaseSessionContent
from purnama.visits.rules import check_visit
from purnama.visits.schemas import VisitContent


@dataclass(frozen=True)
class RecordDefinition:
    schema: type[ApiModel]
    parent_field: str | None
    check_rules: Callable[[WriteContext, Candidate[Any]], Awaitable[None]]


DEFINITIONS: dict[RecordType, RecordDefinition] = {
    "patient": RecordDefinition(PatientContent, None, check_patient),
    "pregnancy": RecordDefinition(PregnancyContent, "patientId", check_pregnancy),
    "session": RecordDefinition(BaseSessionContent, "pregnancyId", check_session),
    "manualRisk": RecordDefinition(ManualRiskContent, "pregnancyId", check_manual_risk),
    "visit": RecordDefinition(VisitContent, "pregnancyId", check_visit),
    "referral": RecordDefinition(ReferralContent, "pregnancyId", check_referral),
}
REFERENCED_TYPE_BY_FIELD: dict[str, RecordType] = {
    "patientId": "patient",
    "pregnancyId": "pregnancy",
    "sessionId": "session",
}
IMMUTABLE_FIELDS = ("patientId", "pregnancyId", "type", "code")


def select_schema(record_type: RecordType, content: dict[str, Any]) -> type[ApiModel]:
    if record_type != "session":
        return DEFINITIONS[record_type].schema
    schema = SESSION_SCHEMA_BY_TYPE.get(str(content.get("type")))
    if schema is None:
        code = "required" if content.get("type") is None else "literal_error"
        raise RuleViolationError("type", code, "must be ANC, INC or PNC")
    return schema
