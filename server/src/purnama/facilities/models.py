from uuid import UUID, uuid4

from sqlalchemy import BigInteger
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
