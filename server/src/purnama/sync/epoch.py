from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.sync.models import SyncEpoch


async def rotate_epoch(db: AsyncSession) -> None:
    """Invalidate every cursor, so that each phone replays its recent operations and downloads."""
    epoch = uuid4()
    await db.execute(update(SyncEpoch).values(id=epoch))
    record_audit_event(db, "sync.rotate_epoch", None, epoch)
