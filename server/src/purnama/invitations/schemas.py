from uuid import UUID

from purnama.auth.codes import Code
from purnama.auth.destinations import DestinationRequest
from purnama.facilities.schemas import MemberRole
from purnama.schemas import ApiModel, Instant


class InvitationRequest(DestinationRequest):
    """Takes exactly one of `email` and `phone`."""

    role: MemberRole


class InvitationResponse(ApiModel):
    id: UUID
    role: MemberRole
    destination: str
    expires_at: Instant


class InvitationAcceptance(ApiModel):
    invitation_code: Code
