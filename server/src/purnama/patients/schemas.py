from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from purnama.phone_numbers import PhoneNumber
from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, CalendarDate, FreeText, Name, reject_nul_character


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


class PatientSearch(ApiModel):
    query: Annotated[str, Field(max_length=200), AfterValidator(reject_nul_character)] = ""
    archived: bool = False
    offset: Annotated[int, Field(ge=0, le=1_000_000)] = 0
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class PatientListItem(ApiModel):
    """Identity and ownership. An admin reads it, so it holds no clinical data."""

    id: UUID
    name: str
    nik: str
    dob: CalendarDate
    archived: bool
    owner_id: UUID
    owner_name: str


class PatientPage(ApiModel):
    patients: list[PatientListItem]
    next_offset: int | None = Field(description="Null on the last page")


class OwnerUpdate(ApiModel):
    owner_id: UUID
