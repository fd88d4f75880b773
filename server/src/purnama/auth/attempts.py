"""Limits and audits failed attempts to present a password or a code."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, NoReturn

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.destinations import find_user
from purnama.auth.rate_limits import (
    RateLimit,
    check_rate_limits,
    increment_rate_limits,
    lock_subject,
)
from purnama.database import Database
from purnama.errors import ApiError
from purnama.settings import AppSettings, Settings

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_ACCOUNT = 10


@dataclass(frozen=True)
class AuthContext:
    db: AsyncSession
    settings: Settings
    client_address: str


async def build_auth_context(request: Request, db: Database, settings: AppSettings) -> AuthContext:
    return AuthContext(db, settings, request.client.host if request.client else "")


CurrentAuthContext = Annotated[AuthContext, Depends(build_auth_context)]


@dataclass(frozen=True)
class Attempt:
    """`credential` is "password", "code" or "invitation"; each has its own account limit."""

    context: AuthContext
    credential: str
    destination: str

    @property
    def account_limit(self) -> RateLimit:
        subject = f"{self.credential}:{self.destination}"
        return RateLimit("too_many_attempts", subject, MAX_FAILURES_PER_ACCOUNT, FAILURE_WINDOW)

    @property
    def address_limit(self) -> RateLimit:
        max_count = self.context.settings.failed_attempts_per_address
        return RateLimit(
            "too_many_attempts", self.context.client_address, max_count, FAILURE_WINDOW
        )

    async def check_limits(self) -> None:
        await lock_subject(self.context.db, self.destination)
        await check_rate_limits(self.context.db, self.account_limit, self.address_limit)

    async def raise_failure(self, error: ApiError) -> NoReturn:
        """Commit the failure first, because raising `error` rolls the request back."""
        db = self.context.db
        increment_rate_limits(db, self.account_limit, self.address_limit)
        user = await find_user(db, self.destination)
        record_audit_event(db, f"auth.{self.credential}_failed", user)
        await db.commit()
        raise error
