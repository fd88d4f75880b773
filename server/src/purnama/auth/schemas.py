from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from purnama.accounts.schemas import Account, Language, StrNumber
from purnama.auth.codes import Code
from purnama.auth.destinations import DestinationRequest, Email
from purnama.facilities.schemas import PracticeType, TimeZone
from purnama.phone_numbers import PhoneNumber
from purnama.schemas import ApiModel, Name

Secret = Annotated[str, StringConstraints(min_length=1, max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class RegistrationProfile(DestinationRequest):
    name: Name
    str_number: StrNumber | None = None
    practice_type: PracticeType | None = None
    facility_name: Name | None = None
    district: Name | None = None
    time_zone: TimeZone = "Asia/Jakarta"
    language: Language = "id"


class RegistrationRequest(RegistrationProfile):
    """Takes `email` with `password`, or `phone` alone.

    Without `invitationCode` it creates a facility, and needs `strNumber`, `practiceType` and
    `facilityName`. With it, the invitation decides the facility and the role, and only a midwife
    needs `strNumber`.
    """

    password: NewPassword | None = None
    invitation_code: Code | None = None


class PendingRegistration(RegistrationProfile):
    password_hash: str | None
    invitation_id: UUID | None


class SignInCodeRequest(ApiModel):
    phone: PhoneNumber
    language: Language = "id"


class PasswordResetRequest(ApiModel):
    email: Email
    language: Language = "id"


class VerificationResponse(ApiModel):
    """To resend the code, repeat the request and use the new `verificationId`."""

    verification_id: UUID
    expires_in_seconds: int
    resend_after_seconds: int


class VerificationRequest(ApiModel):
    verification_id: UUID
    code: Code


class PasswordResetConfirmation(VerificationRequest):
    new_password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: Secret
    new_password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Secret


class RefreshTokenRequest(ApiModel):
    refresh_token: Secret


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    account: Account
