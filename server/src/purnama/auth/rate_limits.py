"""Sliding-window rate limits, stored in PostgreSQL so that all API processes share them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.hashing import hash_token
from purnama.auth.models import RateLimitEvent
from purnama.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    error_code: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key(self) -> str:
        return hash_token(f"{self.error_code}:{self.subject}")


async def lock_subject(db: AsyncSession, subject: str) -> None:
    """Serialize transactions on `subject`, so that parallel requests cannot all pass a check."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(subject, 0))))


async def check_rate_limits(db: AsyncSession, *limits: RateLimit) -> None:
    now = datetime.now(UTC)
    for limit in limits:
        blocked_until = await db.scalar(
            select(RateLimitEvent.expires_at)
            .where(RateLimitEvent.key == limit.key, RateLimitEvent.expires_at > now)
            .order_by(RateLimitEvent.expires_at.desc())
            .offset(limit.max_count - 1)
            .limit(1)
        )
        if blocked_until:
            raise RateLimitError(
                limit.error_code,
                f"limit of {limit.max_count} per {limit.window.total_seconds():.0f} s reached",
                headers={"Retry-After": str(ceil((blocked_until - now).total_seconds()))},
            )


def increment_rate_limits(db: AsyncSession, *limits: RateLimit) -> None:
    now = datetime.now(UTC)
    db.add_all(RateLimitEvent(key=limit.key, expires_at=now + limit.window) for limit in limits)


async def consume_rate_limits(db: AsyncSession, *limits: RateLimit) -> None:
    await check_rate_limits(db, *limits)
    increment_rate_limits(db, *limits)


async def reset_rate_limit(db: AsyncSession, limit: RateLimit) -> None:
    await db.execute(delete(RateLimitEvent).where(RateLimitEvent.key == limit.key))
