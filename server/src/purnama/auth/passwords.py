"""Password sign-in, reset and change."""

import asyncio

from purnama.audit.service import record_audit_event
from purnama.auth.attempts import Attempt, AuthContext
from purnama.auth.destinations import find_user
from purnama.auth.hashing import hash_secret, verify_secret
from purnama.auth.models import User
from purnama.auth.rate_limits import reset_rate_limit
from purnama.auth.revocation import revoke_tokens
from purnama.auth.schemas import (
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    SignInResponse,
)
from purnama.auth.sign_ins import start_sign_in
from purnama.auth.verifications import Purpose, consume_verification
from purnama.errors import ApiError, InvalidFieldError, UnauthorizedError
from purnama.invitations.acceptance import ensure_active_user


async def sign_in_with_password(context: AuthContext, request: LoginRequest) -> SignInResponse:
    error = UnauthorizedError("invalid_credentials", "email or password is incorrect")
    await check_password(context, request.email, request.password, error)
    user = await ensure_active_user(context.db, request.email)
    return await start_sign_in(context.db, user, context.settings)


async def reset_password(
    context: AuthContext, request: PasswordResetConfirmation
) -> SignInResponse:
    verification = await consume_verification(context, request, Purpose.PASSWORD_RESET)
    user = await ensure_active_user(context.db, verification.destination)
    await reset_rate_limit(context.db, Attempt(context, "password", user.destination).account_limit)
    record_audit_event(context.db, "auth.password_reset", user)
    return await replace_password(context, user, request.new_password)


async def change_password(
    context: AuthContext, user: User, request: PasswordChangeRequest
) -> SignInResponse:
    # Not a 401, which tells the app to refresh its access token.
    error = InvalidFieldError("currentPassword", "wrong_password", "password is incorrect")
    await check_password(context, user.destination, request.current_password, error)
    record_audit_event(context.db, "auth.password_change", user)
    return await replace_password(context, user, request.new_password)


async def check_password(
    context: AuthContext, destination: str, password: str, error: ApiError
) -> None:
    attempt = Attempt(context, "password", destination)
    await attempt.check_limits()
    user = await find_user(context.db, destination)
    password_hash = user.password_hash if user else None
    if not await asyncio.to_thread(verify_secret, password, password_hash, context.settings):
        await attempt.raise_failure(error)


async def replace_password(context: AuthContext, user: User, password: str) -> SignInResponse:
    user.password_hash = await asyncio.to_thread(hash_secret, password, context.settings)
    revoke_tokens(context.db, user)
    return await start_sign_in(context.db, user, context.settings)
