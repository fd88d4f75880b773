"""Short-lived bearer tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.errors import UnauthorizedError
from purnama.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(user: User, settings: Settings) -> str:
    claims = {
        "sub": str(user.id),
        "ver": user.token_version,
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


async def authenticate_token(db: AsyncSession, token: str, settings: Settings) -> User:
    """Return the token's user. The row is read on every call, so a removal applies at once."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "access token is invalid or expired") from error
    user = await db.get(User, UUID(claims["sub"]))
    if user is None or not user.is_active or user.token_version != claims["ver"]:
        raise UnauthorizedError("invalid_token", "access token is revoked")
    return user
