import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from purnama.auth.codes import Code
from purnama.facilities.schemas import FacilityResponse, Member, PracticeType
from purnama.schemas import ApiModel, Instant, Name


def reject_invalid_str_number(text: str) -> str:
    if not re.fullmatch(r"[A-Z0-9]{7,25}", text):
        raise PydanticCustomError(
            "invalid_str_number", "value must have 7 to 25 letters and digits, separators excluded"
        )
    return text


# STR: Surat Tanda Registrasi, a health worker's registration number.
StrNumber = Annotated[Code, AfterValidator(reject_invalid_str_number)]
Language = Literal["id", "en"]
Role = Literal["midwife", "admin", "obstetrician"]


class UserResponse(ApiModel):
    id: UUID
    role: Role
    name: str
    email: str | None
    phone: str | None
    str_number: str | None
    practice_type: PracticeType | None
    facility_id: UUID | None
    language: Language
    can_manage_facility: bool
    has_password: bool
    created_at: Instant


class Account(ApiModel):
    user: UserResponse
    facility: FacilityResponse | None
    members: list[Member]


class ProfileUpdate(ApiModel):
    """An absent or null field keeps its value."""

    name: Name | None = None
    str_number: StrNumber | None = None
    practice_type: PracticeType | None = None
    language: Language | None = None
