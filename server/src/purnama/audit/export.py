import csv
from datetime import datetime
from typing import TextIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.models import AuditEvent


async def write_audit_log(
    db: AsyncSession, output: TextIO, since: datetime, **id_by_column: UUID | None
) -> None:
    """Write the matching events as CSV, oldest first. An id of None matches every event."""
    filters = {column: value for column, value in id_by_column.items() if value}
    query = select(AuditEvent.__table__).filter_by(**filters).where(AuditEvent.occurred_at >= since)
    rows = await db.stream(query.order_by(AuditEvent.id))
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(rows.keys())
    async for row in rows:
        writer.writerow(row)
