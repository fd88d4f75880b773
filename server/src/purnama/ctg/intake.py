"""Analyzes and stores an uploaded trace."""

from datetime import UTC, datetime
from typing import Any

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.ctg.analysis import TraceEvent, analyze_trace
from purnama.ctg.models import CtgSession
from purnama.ctg.schemas import CtgEvent, CtgUpload
from purnama.ctg.trace_file import Trace, parse_trace_file
from purnama.errors import ConflictError, InvalidFieldError
from purnama.records.validation import MAX_CLOCK_SKEW


def dump_events(events: list[TraceEvent]) -> list[dict[str, Any]]:
    return [CtgEvent.model_validate(event).model_dump() for event in events]


def compute_trace_columns(trace: Trace) -> dict[str, Any]:
    analysis = analyze_trace(trace.fhr, trace.toco)
    has_fhr = analysis.baseline_bpm is not None
    return {
        "fhr": trace.fhr,
        "toco": trace.toco,
        "duration_sec": len(trace.fhr),
        "signal_loss_percent": analysis.signal_loss_percent,
        "baseline_bpm": analysis.baseline_bpm,
        "variability_bpm": analysis.variability_bpm,
        "deceleration_count": len(analysis.decelerations) if has_fhr else None,
        "acceleration_count": len(analysis.accelerations) if has_fhr else None,
        "baseline_series_bpm": [round(bpm) for bpm in analysis.baseline_series_bpm if bpm],
        "decelerations": dump_events(analysis.decelerations),
        "accelerations": dump_events(analysis.accelerations),
    }


async def store_upload(db: AsyncSession, midwife: User, upload: CtgUpload) -> CtgSession:
    """Return the new session, or the stored one if `upload` is a retry."""
    if upload.started_at > datetime.now(UTC) + MAX_CLOCK_SKEW:
        message = "startedAt is in the future; check the device's clock and UTC offset"
        raise InvalidFieldError("startedAt", "future_date", message)
    trace = await run_in_threadpool(parse_trace_file, await upload.file.read())
    columns = await run_in_threadpool(compute_trace_columns, trace)
    unique_key = {
        "facility_id": midwife.facility_id,
        "started_at": upload.started_at,
        "midwife_id": midwife.id,
        "device_serial": upload.device_serial,
    }
    statement = insert(CtgSession).values(unique_key | columns).on_conflict_do_nothing()
    if inserted_id := await db.scalar(statement.returning(CtgSession.id)):
        record_audit_event(db, "ctg.upload", midwife, inserted_id)
        return await db.get_one(CtgSession, inserted_id)

    query = select(CtgSession).filter_by(**unique_key, fhr=trace.fhr, toco=trace.toco)
    stored_ctg = await db.scalar(query)
    if stored_ctg is None:
        message = "a trace with this deviceSerial and startedAt is stored with other samples"
        raise ConflictError("ctg_samples_differ", message)
    return stored_ctg
