"""The start of every write: the facility lock, the author and the clock."""

from collections import deque
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.auth.revocation import reject_revoked_user
from purnama.facilities.models import Facility
from purnama.records.models import Record

# key_share selects FOR NO KEY UPDATE, which does not block foreign key checks.
LOCK_FACILITY = (
    select(Facility.id, Facility.time_zone)
    .where(Facility.id == bindparam("facility_id"))
    .with_for_update(key_share=True)
)


@dataclass
class WriteCache:
    """Saves queries in an upload. The facility lock keeps it valid until the transaction ends."""

    # Keyed by the id or alias under which each record was found or created.
    records_by_id: dict[UUID, Record] = field(default_factory=dict)
    unallocated_ids: set[UUID] = field(default_factory=set)
    reserved_revisions: deque[int] = field(default_factory=deque)


@dataclass(frozen=True)
class WriteContext:
    db: AsyncSession
    author: User
    facility_id: UUID
    time_zone: ZoneInfo
    now: datetime
    # The time at which the author saved. It is displayed and decides nothing.
    saved_at: datetime
    operation_id: UUID = field(default_factory=uuid4)
    cache: WriteCache = field(default_factory=WriteCache)


async def begin_write(db: AsyncSession, author: User, facility_id: UUID | None) -> WriteContext:
    """Lock the facility's revision counter until the transaction ends.

    Writers then commit in revision order, so a cursor never passes an uncommitted row, and no
    record changes between the check of a rule and the write.
    """
    facility = (await db.execute(LOCK_FACILITY, {"facility_id": facility_id})).one()
    await reject_revoked_user(db, author)
    now = datetime.now(UTC)
    return WriteContext(db, author, facility.id, ZoneInfo(facility.time_zone), now, saved_at=now)
