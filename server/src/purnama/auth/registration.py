"""Registration. No account or facility exists until the destination is verified."""

import asyncio

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.attempts import AuthContext
from purnama.auth.destinations import find_user
from purnama.auth.hashing import hash_secret
from purnama.auth.models import User
from purnama.auth.schemas import (
    PendingRegistration,
    RegistrationRequest,
    SignInResponse,
    VerificationRequest,
    VerificationResponse,
)
from purnama.auth.sign_ins import start_sign_in
from purnama.auth.verifications import (
    Purpose,
    build_verification_response,
    consume_verification,
    create_verification,
)
from purnama.errors import ConflictError, FieldError, InvalidFieldsError
from purnama.facilities.membership import assign_membership
from purnama.facilities.models import Facility
from purnama.invitations.acceptance import (
    InvalidInvitationError,
    accept_invitation,
    authenticate_invitation,
    ensure_active_user,
    find_invitation,
)
from purnama.invitations.models import Invitation
from purnama.messaging.outbox import queue_message
from purnama.messaging.templates import ACCOUNT_EXISTS, VERIFICATION_CODE


async def start_registration(
    context: AuthContext, request: RegistrationRequest
) -> VerificationResponse:
    db, destination = context.db, request.destination
    invitation = None
    if request.invitation_code is not None:
        invitation = await authenticate_invitation(context, destination, request.invitation_code)
    check_required_fields(request, invitation)
    verification = await create_verification(context, Purpose.REGISTRATION, destination)
    password_hash = None
    if request.email and request.password:
        password_hash = await asyncio.to_thread(hash_secret, request.password, context.settings)
    verification.registration = PendingRegistration(
        **request.model_dump(exclude={"password", "invitation_code"}),
        password_hash=password_hash,
        invitation_id=invitation.id if invitation else None,
    ).model_dump(mode="json")

    user = await find_user(db, destination)
    if user and user.is_active:
        queue_message(db, destination, ACCOUNT_EXISTS, user.language)
    else:
        queue_message(
            db, destination, VERIFICATION_CODE, request.language, verification_id=verification.id
        )
    return build_verification_response(verification)


def check_required_fields(request: RegistrationRequest, invitation: Invitation | None) -> None:
    is_required_by_field = {
        "password": request.email is not None,
        "str_number": invitation is None or invitation.role == "midwife",
        "practice_type": invitation is None,
        "facility_name": invitation is None,
    }
    errors = [
        FieldError(field=to_camel(field_name), code="required", message="Field required")
        for field_name, is_required in is_required_by_field.items()
        if is_required and getattr(request, field_name) is None
    ]
    if errors:
        raise InvalidFieldsError(*errors)


async def sign_in_with_code(context: AuthContext, request: VerificationRequest) -> SignInResponse:
    db = context.db
    verification = await consume_verification(
        context, request, Purpose.REGISTRATION, Purpose.SIGN_IN
    )
    if verification.purpose == Purpose.REGISTRATION:
        user = await register_user(
            db, PendingRegistration.model_validate(verification.registration)
        )
    else:
        user = await ensure_active_user(db, verification.destination)
    return await start_sign_in(db, user, context.settings)


async def register_user(db: AsyncSession, registration: PendingRegistration) -> User:
    """A removed member who registers again keeps her id, which her records and queue refer to."""
    user = await find_user(db, registration.destination)
    if user and user.is_active:
        raise ConflictError("account_exists", "the destination already has an account")
    user = user or User(email=registration.email, phone=registration.phone, name=registration.name)
    user.str_number = registration.str_number
    user.practice_type = registration.practice_type
    user.language = registration.language
    user.password_hash = registration.password_hash

    if registration.invitation_id:
        invitation = await find_invitation(db, Invitation.id == registration.invitation_id)
        if invitation is None:
            raise InvalidInvitationError
        await accept_invitation(db, user, invitation)
    else:
        facility = Facility(
            name=registration.facility_name,
            type=registration.practice_type,
            district=registration.district,
            time_zone=registration.time_zone,
        )
        db.add(facility)
        await db.flush()
        await assign_membership(db, user, facility.id, "midwife", can_manage_facility=True)
    # Set last, so that her former facility keeps the name that she had there.
    user.name = registration.name
    record_audit_event(db, "auth.register", user)
    return user
