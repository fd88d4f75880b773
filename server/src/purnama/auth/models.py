from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[str]
    name: Mapped[str]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    str_number: Mapped[str | None]
    practice_type: Mapped[str | None]
    password_hash: Mapped[str | None]
    # Every token carries this number, so incrementing it ends all of the user's sign-ins.
    token_version: Mapped[int] = mapped_column(server_default="0")
    language: Mapped[str] = mapped_column(default="id")
    facility_id: Mapped[UUID | None] = mapped_column(ForeignKey("facilities.id"), index=True)
    can_manage_facility: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def destination(self) -> str:
        """The verified phone number or e-mail address. An account has exactly one."""
        destination = self.phone or self.email
        assert destination is not None
        return destination


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # The token that was exchanged for this one.
    parent_hash: Mapped[str | None]
    sign_in_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token_version: Mapped[int]
    expires_at: Mapped[datetime]


class Verification(Base):
    """A request for a one-time code."""

    __tablename__ = "verifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    purpose: Mapped[str]
    destination: Mapped[str]
    # The worker sets it when it generates the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A PendingRegistration, which becomes an account once the code is verified.
    registration: Mapped[dict[str, Any] | None]
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
