"""Pages of a facility's records in revision order. A cursor is `<epoch>.<revision>`."""

import json
import re
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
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

# These statements are built once, because every phone polls each minute.
IS_AFTER_CURSOR = and_(
    Record.facility_id == bindparam("facility_id"), Record.revision > bindparam("revision")
)
SELECT_STATE = select(select(SyncEpoch.id).scalar_subquery(), Facility.last_revision).where(
    Facility.id == bindparam("facility_id")
)
SELECT_PAGE = (
    select(Record.revision, build_json_expression().label("json"))
    .where(IS_AFTER_CURSOR)
    .order_by(Record.revision)
    .limit(bindparam("page_size"))
)
SELECT_REMAINING_COUNT = select(func.count()).where(IS_AFTER_CURSOR)


def parse_cursor(cursor: str, epoch: UUID, last_revision: int) -> int | None:
    """Return the revision of `cursor`, or None if this database cannot have issued it.

    A revision above `last_revision` reveals a restored backup whose epoch was not rotated.
    """
    match = re.fullmatch(rf"{epoch.hex}\.([0-9]+)", cursor)
    return int(match[1]) if match and int(match[1]) <= last_revision else None


async def load_page(db: AsyncSession, user: User, cursor: str) -> str:
    """Return the JSON text of a `DownloadResponse`."""
    scope = {"facility_id": user.facility_id}
    epoch, last_revision = (await db.execute(SELECT_STATE, scope)).one()
    cursor_revision = parse_cursor(cursor, epoch, last_revision) if cursor else 0
    revision = cursor_revision or 0

    parameters = {**scope, "revision": revision, "page_size": PAGE_SIZE}
    records = (await db.execute(SELECT_PAGE, parameters)).all()
    if records:
        revision = records[-1].revision
        record_audit_event(db, "sync.download", user)
    remaining_count = 0
    if len(records) == PAGE_SIZE:
        counts = await db.scalars(SELECT_REMAINING_COUNT, {**scope, "revision": revision})
        remaining_count = counts.one()
    page = {
        "cursor": f"{epoch.hex}.{revision}",
        "hasMore": remaining_count > 0,
        "remainingCount": remaining_count,
        "isReset": cursor_revision is None,
        "serverTime": format_instant(datetime.now(UTC)),
    }
    records_json = ",".join(record.json for record in records)
    return f'{{"records": [{records_json}], {json.dumps(page).removeprefix("{")}'
