"""Emits Socket.IO events from a transaction."""

from typing import Literal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.database import run_after_commit
from purnama.realtime.client_manager import CLIENT_MANAGER_KEY, NAMESPACE

EventName = Literal[
    "consult:new", "consult:claimed", "message:new", "consult:answered", "consult:closed"
]


def get_event_room(user: User) -> str:
    """The name changes when the user's tokens are revoked, so an older socket receives nothing."""
    return f"{user.id}:{user.token_version}"


async def emit_after_commit(
    db: AsyncSession, event: EventName, payload: dict[str, str], recipients: ColumnElement[bool]
) -> None:
    """Emit to the active users who match `recipients`, a condition on `User`.

    The condition is evaluated for each event, so a socket carries no stale entitlement.
    """
    users = await db.scalars(select(User).where(User.is_active, recipients))
    rooms = [get_event_room(user) for user in users]
    manager = db.info[CLIENT_MANAGER_KEY]
    # An empty `to` would broadcast.
    if rooms:
        run_after_commit(db, lambda: manager.emit(event, payload, NAMESPACE, to=rooms))
