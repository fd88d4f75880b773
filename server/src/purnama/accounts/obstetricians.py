"""The operator's actions. An obstetrician sees across facilities, so no API route creates one."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.destinations import find_user
from purnama.consultations.claims import end_claims
from purnama.errors import ConflictError, NotFoundError
from purnama.facilities.membership import deactivate_user
from purnama.invitations.models import Invitation
from purnama.invitations.service import send_invitation


async def invite_obstetrician(db: AsyncSession, destination: str, language: str) -> None:
    user = await find_user(db, destination)
    if user and user.is_active:
        raise ConflictError("account_exists", f"the destination has an active {user.role} account")
    invitation = await send_invitation(db, None, "obstetrician", destination, language)
    record_audit_event(db, "obstetrician.invite", None, invitation.id)


async def deactivate_obstetrician(db: AsyncSession, destination: str) -> None:
    """End her access and revoke her pending invitation."""
    statement = delete(Invitation).filter_by(facility_id=None, destination=destination)
    invitation_id = await db.scalar(statement.returning(Invitation.id))
    user = await find_user(db, destination)
    if user and user.role == "obstetrician":
        deactivate_user(db, user)
        await end_claims(db, user)
        record_audit_event(db, "obstetrician.deactivate", None, user.id)
    elif invitation_id:
        record_audit_event(db, "invitation.revoke", None, invitation_id)
    else:
        raise NotFoundError("obstetrician")
