from http import HTTPStatus

from fastapi import APIRouter

from purnama.auth import passwords, registration, schemas, sign_ins
from purnama.auth.attempts import CurrentAuthContext
from purnama.auth.schemas import SignInResponse, VerificationResponse
from purnama.auth.verifications import Purpose, send_account_code
from purnama.database import Database
from purnama.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=HTTPStatus.ACCEPTED)
async def register_account(
    body: schemas.RegistrationRequest, context: CurrentAuthContext
) -> VerificationResponse:
    """Sends a code for `/auth/verify`. Field error: `invalid_invitation`."""
    return await registration.start_registration(context, body)


@router.post("/code", status_code=HTTPStatus.ACCEPTED)
async def request_sign_in_code(
    body: schemas.SignInCodeRequest, context: CurrentAuthContext
) -> VerificationResponse:
    """Sends a code for `/auth/verify`. Errors: `resend_too_soon`, `too_many_codes`."""
    return await send_account_code(context, Purpose.SIGN_IN, body.phone, body.language)


@router.post("/verify")
async def verify_code(
    body: schemas.VerificationRequest, context: CurrentAuthContext
) -> SignInResponse:
    """Errors: `code_incorrect`, `code_expired`, `code_exhausted`, `access_removed`."""
    return await registration.sign_in_with_code(context, body)


@router.post("/login")
async def sign_in_with_password(
    body: schemas.LoginRequest, context: CurrentAuthContext
) -> SignInResponse:
    """Errors: `invalid_credentials`, `too_many_attempts`, `access_removed`."""
    return await passwords.sign_in_with_password(context, body)


@router.post("/refresh")
async def refresh_tokens(
    body: schemas.RefreshTokenRequest, db: Database, settings: AppSettings
) -> SignInResponse:
    """Errors: `invalid_token`, `access_removed`."""
    return await sign_ins.refresh_sign_in(db, body.refresh_token, settings)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def end_sign_in(body: schemas.RefreshTokenRequest, db: Database) -> None:
    await sign_ins.end_sign_in(db, body.refresh_token)


@router.post("/password-reset", status_code=HTTPStatus.ACCEPTED)
async def request_password_reset(
    body: schemas.PasswordResetRequest, context: CurrentAuthContext
) -> VerificationResponse:
    """Sends a code for `/auth/password-reset/confirm`."""
    return await send_account_code(context, Purpose.PASSWORD_RESET, body.email, body.language)


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: schemas.PasswordResetConfirmation, context: CurrentAuthContext
) -> SignInResponse:
    """Ends every sign-in and starts a new one. The errors are those of `/auth/verify`."""
    return await passwords.reset_password(context, body)
