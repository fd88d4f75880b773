from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from purnama.auth.dependencies import CurrentManager, CurrentMember
from purnama.database import Database
from purnama.facilities.models import Facility
from purnama.facilities.removal import remove_facility_member
from purnama.facilities.schemas import FacilityDetails, FacilityResponse, Member
from purnama.facilities.service import list_members, save_facility_details

router = APIRouter(prefix="/facility", tags=["facilities"])


@router.get("")
async def get_facility(member: CurrentMember, db: Database) -> FacilityResponse:
    return FacilityResponse.model_validate(await db.get_one(Facility, member.facility_id))


@router.put("")
async def update_facility(
    body: FacilityDetails, manager: CurrentManager, db: Database
) -> FacilityResponse:
    return FacilityResponse.model_validate(await save_facility_details(db, manager, body))


@router.get("/members")
async def list_facility_members(member: CurrentMember, db: Database) -> list[Member]:
    return await list_members(db, member.facility_id)


@router.delete("/members/{member_id}")
async def remove_member(
    member_id: UUID,
    manager: CurrentManager,
    db: Database,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> list[Member]:
    """Ends the member's access and gives her patients and planned visits to `successorId`.

    A midwife needs a successor unless she is the last one. Repeating the request for a former
    member transfers the patients that she still owns. Error: `cannot_remove_self`.
    """
    await remove_facility_member(db, manager, member_id, successor_id)
    return await list_members(db, manager.facility_id)
