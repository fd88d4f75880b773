"""The client manager, which reaches a user's sockets in this process or, by Redis, in every one."""

import socketio
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from purnama.auth.revocation import add_revocation_listener

CLIENT_MANAGER_KEY = "client_manager"
NAMESPACE = "/"


class LocalClientManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets. The library disconnects only by a known socket id."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace)


class RedisClientManager(socketio.AsyncRedisManager, LocalClientManager):  # type: ignore[misc]
    """Publishes `close_room`, and each process then runs `LocalClientManager.close_room`."""


def attach_client_manager(
    session_factory: async_sessionmaker[AsyncSession], redis_url: str | None
) -> LocalClientManager:
    """Let the transactions of `session_factory` emit events and disconnect revoked users."""
    manager = RedisClientManager(redis_url) if redis_url else LocalClientManager()
    session_factory.kw["info"][CLIENT_MANAGER_KEY] = manager
    add_revocation_listener(
        session_factory, lambda user_id: manager.close_room(str(user_id), NAMESPACE)
    )
    return manager
