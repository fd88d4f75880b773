from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class Facility(Base):
    __tablename__ = "facilities"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    type: Mapped[str]
    district: Mapped[str | None]
    time_zone: Mapped[str]
    # The sync counter. Every write to the facility's records locks this row first.
    last_revision: Mapped[int] = mapped_column(BigInteger, default=0)


class FormerMembership(Base):
    """Keeps a record's author in the member list after she has joined another facility."""

    __tablename__ = "former_memberships"

    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    name: Mapped[str]
    role: Mapped[str]
