"""Links a trace to a pregnancy."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.ctg.models import CtgSession
from purnama.errors import ConflictError, InvalidFieldError
from purnama.pregnancies.queries import load_timeline
from purnama.records.models import Record
from purnama.records.queries import get_record


def require_unsent(ctg: CtgSession) -> None:
    if ctg.consultation_id:
        message = f"the trace is locked by consultation {ctg.consultation_id}"
        raise ConflictError("ctg_already_sent", message)


async def link_ctg(db: AsyncSession, midwife: User, ctg: CtgSession, pregnancy_id: UUID) -> None:
    require_unsent(ctg)
    pregnancy = await get_record(db, midwife.facility_id, "pregnancy", pregnancy_id)
    timeline = await load_timeline(db, pregnancy)
    if timeline.is_before(ctg.started_at, timeline.start_date):
        message = "startedAt is before the start of the pregnancy"
        raise InvalidFieldError("pregnancyId", "before_pregnancy", message)
    if timeline.is_before(timeline.end, ctg.started_at):
        message = "startedAt is after the end of the pregnancy"
        raise InvalidFieldError("pregnancyId", "after_delivery", message)
    ctg.patient = await db.get_one(Record, pregnancy.patient_id)
    ctg.pregnancy_id = pregnancy.id
    ctg.is_shared_with_facility = True
    record_audit_event(db, "ctg.link", midwife, ctg.id)
    await db.flush()


async def unlink_ctg(db: AsyncSession, midwife: User, ctg: CtgSession) -> None:
    require_unsent(ctg)
    ctg.patient = None
    ctg.pregnancy_id = None
    record_audit_event(db, "ctg.unlink", midwife, ctg.id)
    await db.flush()
