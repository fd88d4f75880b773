"""Removes a member and transfers her patients."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.ctg.ownership import share_uploaded_ctgs
from purnama.errors import ConflictError, InvalidFieldError, NotFoundError
from purnama.facilities.membership import deactivate_user, lock_membership
from purnama.facilities.schemas import Member
from purnama.facilities.service import list_members
from purnama.invitations.models import Invitation
from purnama.patients.ownership import transfer_patients


async def remove_facility_member(
    db: AsyncSession, manager: User, member_id: UUID, successor_id: UUID | None
) -> None:
    facility = await lock_membership(db, manager)
    members = await list_members(db, facility.id)
    member = next((member for member in members if member.id == member_id), None)
    if member is None:
        raise NotFoundError("member")
    if member.id == manager.id:
        raise ConflictError("cannot_remove_self", "member_id is the caller's own id")
    check_successor(member, members, successor_id)
    if successor_id:
        await transfer_patients(db, manager, member.id, successor_id)
    if member.is_active:
        user = await db.get_one(User, member.id, with_for_update={"key_share": True})
        deactivate_user(db, user)
        await revoke_member_invitations(db, user)
        await share_uploaded_ctgs(db, user)
        record_audit_event(db, "member.remove", manager, member.id)


async def revoke_member_invitations(db: AsyncSession, user: User) -> None:
    """She could return through an invitation to her, or one that she sent to a second number."""
    is_invitee = (Invitation.facility_id == user.facility_id) & (
        Invitation.destination == user.destination
    )
    await db.execute(delete(Invitation).where(is_invitee | (Invitation.created_by == user.id)))


def check_successor(member: Member, members: list[Member], successor_id: UUID | None) -> None:
    candidate_ids = {
        other.id
        for other in members
        if other.is_active and other.role == "midwife" and other.id != member.id
    }
    if successor_id is None and member.role == "midwife" and candidate_ids:
        raise InvalidFieldError("successorId", "required", "a midwife's patients need a successor")
    if successor_id and successor_id not in candidate_ids:
        raise InvalidFieldError(
            "successorId", "not_found", "value must be another active midwife of the facility"
        )
