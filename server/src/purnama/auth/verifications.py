"""One-time codes. The responses are the same whether or not the destination has an account."""

import asyncio
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import uuid4

from purnama.auth.attempts import Attempt, AuthContext
from purnama.auth.destinations import find_user
from purnama.auth.hashing import verify_secret
from purnama.auth.models import Verification
from purnama.auth.rate_limits import RateLimit, consume_rate_limits, lock_subject
from purnama.auth.schemas import VerificationRequest, VerificationResponse
from purnama.errors import ApiError
from purnama.messaging import templates
from purnama.messaging.outbox import queue_message

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
REQUEST_WINDOW = timedelta(hours=1)
MAX_CODES_PER_DESTINATION = 5
MAX_ATTEMPTS = 5


class Purpose(StrEnum):
    REGISTRATION = "registration"
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"


async def create_verification(
    context: AuthContext, purpose: Purpose, destination: str
) -> Verification:
    max_per_address = context.settings.code_requests_per_address
    await lock_subject(context.db, destination)
    await consume_rate_limits(
        context.db,
        RateLimit("too_many_codes", destination, MAX_CODES_PER_DESTINATION, REQUEST_WINDOW),
        RateLimit("too_many_codes", context.client_address, max_per_address, REQUEST_WINDOW),
        RateLimit("resend_too_soon", destination, 1, RESEND_INTERVAL),
    )
    verification = Verification(
        id=uuid4(),
        purpose=purpose,
        destination=destination,
        expires_at=datetime.now(UTC) + CODE_LIFETIME,
    )
    context.db.add(verification)
    return verification


def build_verification_response(verification: Verification) -> VerificationResponse:
    return VerificationResponse(
        verification_id=verification.id,
        expires_in_seconds=CODE_LIFETIME.seconds,
        resend_after_seconds=RESEND_INTERVAL.seconds,
    )


async def send_account_code(
    context: AuthContext, purpose: Purpose, destination: str, fallback_language: str
) -> VerificationResponse:
    """Send a code to an account. A destination without an account receives a notice instead."""
    db = context.db
    verification = await create_verification(context, purpose, destination)
    if user := await find_user(db, destination):
        is_reset = purpose == Purpose.PASSWORD_RESET
        template = templates.PASSWORD_RESET_CODE if is_reset else templates.VERIFICATION_CODE
        queue_message(db, destination, template, user.language, verification_id=verification.id)
    else:
        queue_message(db, destination, templates.ACCOUNT_MISSING, fallback_language)
    return build_verification_response(verification)


async def consume_verification(
    context: AuthContext, request: VerificationRequest, *purposes: Purpose
) -> Verification:
    verification = await context.db.get(Verification, request.verification_id, with_for_update=True)
    if (
        verification is None
        or verification.purpose not in purposes
        or verification.expires_at <= datetime.now(UTC)
    ):
        raise ApiError("code_expired", "verificationId is expired or already used")
    if verification.attempt_count >= MAX_ATTEMPTS:
        raise build_attempt_error(verification)
    attempt = Attempt(context, "code", verification.destination)
    await attempt.check_limits()
    code_hash = verification.code_hash
    if not await asyncio.to_thread(verify_secret, request.code, code_hash, context.settings):
        verification.attempt_count += 1
        await attempt.raise_failure(build_attempt_error(verification))
    await context.db.delete(verification)
    return verification


def build_attempt_error(verification: Verification) -> ApiError:
    if verification.attempt_count >= MAX_ATTEMPTS:
        return ApiError("code_exhausted", f"code was incorrect {MAX_ATTEMPTS} times")
    return ApiError("code_incorrect", "code is incorrect")
