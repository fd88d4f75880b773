from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.auth.attempts import CurrentAuthContext
from purnama.auth.dependencies import CurrentManager, CurrentMidwife
from purnama.auth.schemas import SignInResponse
from purnama.database import Database
from purnama.invitations import service
from purnama.invitations.acceptance import switch_facility
from purnama.invitations.schemas import InvitationAcceptance, InvitationRequest, InvitationResponse

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_invitation(
    body: InvitationRequest, manager: CurrentManager, db: Database
) -> InvitationResponse:
    """Sends or resends an invitation code. Errors: `already_member`, `too_many_invitations`."""
    return InvitationResponse.model_validate(await service.invite_member(db, manager, body))


@router.get("")
async def list_invitations(manager: CurrentManager, db: Database) -> list[InvitationResponse]:
    invitations = await service.list_pending_invitations(db, manager)
    return [InvitationResponse.model_validate(invitation) for invitation in invitations]


@router.delete("/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invitation(invitation_id: UUID, manager: CurrentManager, db: Database) -> None:
    await service.revoke_invitation(db, manager, invitation_id)


@router.post("/accept")
async def accept_invitation(
    body: InvitationAcceptance, midwife: CurrentMidwife, context: CurrentAuthContext
) -> SignInResponse:
    """Moves the caller to the inviting facility, ends every sign-in and starts a new one.

    Error: `facility_not_empty`. Field error: `invalid_invitation`.
    """
    return await switch_facility(context, midwife, body.invitation_code)
