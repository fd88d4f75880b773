import asyncio

from sqlalchemy import text

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked_or_done(session_factory, task):
    async with asyncio.timeout(10):
        while not task.done():
            async with session_factory() as db:
                if await db.scalar(COUNT_LOCK_WAITERS):
                    return
