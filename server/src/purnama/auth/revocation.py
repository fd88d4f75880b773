"""Ends all of a user's sign-ins."""

from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from purnama.auth.models import User
from purnama.database import run_after_commit
from purnama.errors import UnauthorizedError

LISTENERS_KEY = "revocation_listeners"


def add_revocation_listener(
    session_factory: async_sessionmaker[AsyncSession], listener: Callable[[UUID], Awaitable[object]]
) -> None:
    """Call `listener(user_id)` after each committed revocation, to close open connections."""
    session_factory.kw["info"].setdefault(LISTENERS_KEY, []).append(listener)


def revoke_tokens(db: AsyncSession, user: User) -> None:
    user.token_version += 1
    for listener in db.info.get(LISTENERS_KEY, []):
        run_after_commit(db, partial(listener, user.id))


async def reject_revoked_user(db: AsyncSession, user: User) -> None:
    """Fail if `user` was revoked after she was authenticated, as while she waited for a lock."""
    if await db.scalar(select(User.token_version).filter_by(id=user.id)) != user.token_version:
        raise UnauthorizedError("invalid_token", "access token is revoked")
