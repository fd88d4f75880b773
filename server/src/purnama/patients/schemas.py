from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from purnama.phone_numbers import PhoneNumber
from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, CalendarDate, FreeText, Name


class PatientContent(ApiModel):
    name: Name
    nik: Annotated[str, Field(pattern=r"^[0-9]{16}$")]
    dob: CalendarDate
    phone: PhoneNumber | None = None
    address: FreeText | None = None
    husband_name: Name | None = None
    height_cm: Annotated[float, Field(ge=100, le=200)] | None = None
    blood_type: Literal["A", "B", "AB", "O"] | None = None
    archived: bool = False


class PatientRecord(PatientContent, RecordMetadata):
    record_type: Literal["patient"]
    owner_id: UUID
