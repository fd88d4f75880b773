from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from purnama.schemas import ApiModel, Name

get_time_zone_names = cache(available_timezones)


def reject_unknown_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise PydanticCustomError("invalid_time_zone", "value is not an IANA time zone")
    return name


TimeZone = Annotated[str, AfterValidator(reject_unknown_time_zone)]
PracticeType = Literal["puskesmas", "hospital", "clinic", "pmb", "village"]
MemberRole = Literal["midwife", "admin"]


class FacilityDetails(ApiModel):
    name: Name
    type: PracticeType
    district: Name | None = None
    time_zone: TimeZone


class FacilityResponse(FacilityDetails):
    id: UUID


class Member(ApiModel):
    """A former member has `isActive` false and no contact details."""

    id: UUID
    name: str
    role: MemberRole
    is_active: bool = False
    can_manage_facility: bool = False
    email: str | None = None
    phone: str | None = None
    str_number: str | None = None
