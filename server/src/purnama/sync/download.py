"""Pages of a facility's records in revision order. A cursor is `<epoch>.<revision>`."""

import json
import re
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.facilities.models import Facility
from purnama.records.models import Record
from purnama.records.serialization import build_json_expression
from purnama.schemas import format_instant
from purnama.sync.models import SyncEpoch

# About 100 kB compressed, which a 2G connection transfers within the app's 20 s timeout.
PAGE_SIZE = 1000
SELECT_JSON = select(Record.revision, build_json_expression().label("json"))


def parse_cursor(cursor: str, epoch: UUID, last_revision: int) -> int | None:
    """Return the revision of `cursor`, or None if this database cannot have issued it.

    A revision above `last_revision` reveals a restored backup whose epoch was not rotated.
    """
    match = re.fullmatch(rf"{epoch.hex}\.([0-9]+)", cursor)
    return int(match[1]) if match and int(match[1]) <= last_revision else None


async def load_page(db: AsyncSession, user: User, cursor: str) -> str:
    """Return the JSON text of a `DownloadResponse`."""
    state_query = select(select(SyncEpoch.id).scalar_subquery(), Facility.last_revision)
    state = await db.execute(state_query.where(Facility.id == user.facility_id))
    epoch, last_revision = state.one()
    cursor_revision = parse_cursor(cursor, epoch, last_revision) if cursor else 0
    revision = cursor_revision or 0

    is_in_facility = Record.facility_id == user.facility_id
    query = SELECT_JSON.where(is_in_facility, Record.revision > revision)
    records = (await db.execute(query.order_by(Record.revision).limit(PAGE_SIZE))).all()
    if records:
        revision = records[-1].revision
        record_audit_event(db, "sync.download", user)
    remaining_count = 0
    if len(records) == PAGE_SIZE:
        count_query = select(func.count()).where(is_in_facility, Record.revision > revision)
        remaining_count = (await db.scalars(count_query)).one()
    page = {
        "cursor": f"{epoch.hex}.{revision}",
        "hasMore": remaining_count > 0,
        "remainingCount": remaining_count,
        "isReset": cursor_revision is None,
        "serverTime": format_instant(datetime.now(UTC)),
    }
    records_json = ",".join(record.json for record in records)
    return f'{{"records": [{records_json}], {json.dumps(page).removeprefix("{")}'
