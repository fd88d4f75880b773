"""A sign-in is one device's chain of rotating refresh tokens."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.accounts.service import build_account
from purnama.audit.service import record_audit_event
from purnama.auth.access_tokens import create_access_token
from purnama.auth.hashing import hash_token
from purnama.auth.models import RefreshToken, User
from purnama.auth.schemas import SignInResponse
from purnama.errors import UnauthorizedError
from purnama.settings import Settings

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class AccessRemovedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("access_removed", "the account was removed or deactivated")


async def start_sign_in(db: AsyncSession, user: User, settings: Settings) -> SignInResponse:
    record_audit_event(db, "auth.sign_in", user)
    return await issue_tokens(db, user, settings, parent=None)


async def refresh_sign_in(db: AsyncSession, token: str, settings: Settings) -> SignInResponse:
    """Rotate `token`. It stays valid until a successor is used, as the response may be lost."""
    stored_token = await db.get(RefreshToken, hash_token(token))
    if stored_token is None or stored_token.expires_at <= datetime.now(UTC):
        raise UnauthorizedError("invalid_token", "refreshToken is invalid or expired")
    user = await db.get_one(User, stored_token.user_id)
    if not user.is_active:
        raise AccessRemovedError
    if stored_token.token_version != user.token_version:
        raise UnauthorizedError("invalid_token", "refreshToken is revoked")
    await db.execute(
        delete(RefreshToken).where(
            RefreshToken.sign_in_id == stored_token.sign_in_id,
            RefreshToken.token_hash != stored_token.token_hash,
            RefreshToken.parent_hash.is_distinct_from(stored_token.token_hash),
        )
    )
    return await issue_tokens(db, user, settings, parent=stored_token)


async def end_sign_in(db: AsyncSession, token: str) -> None:
    stored_token = await db.get(RefreshToken, hash_token(token))
    if stored_token is None:
        return
    record_audit_event(db, "auth.sign_out", await db.get_one(User, stored_token.user_id))
    await db.execute(delete(RefreshToken).where(RefreshToken.sign_in_id == stored_token.sign_in_id))


async def issue_tokens(
    db: AsyncSession, user: User, settings: Settings, parent: RefreshToken | None
) -> SignInResponse:
    refresh_token = secrets.token_urlsafe(32)
    db.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            parent_hash=parent.token_hash if parent else None,
            sign_in_id=parent.sign_in_id if parent else uuid4(),
            user_id=user.id,
            token_version=user.token_version,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return SignInResponse(
        access_token=create_access_token(user, settings),
        refresh_token=refresh_token,
        account=await build_account(db, user),
    )
