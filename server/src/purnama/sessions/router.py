from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.pregnancies.queries import load_timeline
from purnama.pregnancies.timeline import Timeline
from purnama.records.dependencies import ContentBody, Records
from purnama.records.models import Record
from purnama.records.queries import list_related_records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.sessions.schemas import SessionContent, SessionView

router = APIRouter(tags=["sessions"])


def build_session_view(session: Record, timeline: Timeline) -> SessionView:
    is_postnatal = session.content["type"] == "PNC"
    ga_days = timeline.get_ga_days(datetime.fromisoformat(session.content["date"]))
    return build_view(SessionView, session, ga_days=None if is_postnatal else ga_days)


async def load_session_view(db: AsyncSession, session: Record) -> SessionView:
    pregnancy = await db.get_one(Record, session.pregnancy_id)
    return build_session_view(session, await load_timeline(db, pregnancy))


@router.get("/pregnancies/{pregnancy_id}/sessions")
async def list_sessions(pregnancy_id: UUID, records: Records) -> list[SessionView]:
    pregnancy = await records.read_record("pregnancy", pregnancy_id)
    timeline = await load_timeline(records.db, pregnancy)
    sessions = await list_related_records(records.db, pregnancy, "session")
    views = (build_session_view(session, timeline) for session in sessions)
    return sorted(views, key=lambda view: view.date)


@router.post("/sessions", status_code=HTTPStatus.CREATED)
async def create_session(body: ContentBody[SessionContent], records: Records) -> SessionView:
    return await load_session_view(records.db, await records.create_record("session", body))


@router.get("/sessions/{session_id}")
async def get_session(session_id: UUID, records: Records) -> SessionView:
    return await load_session_view(records.db, await records.read_record("session", session_id))


@router.patch("/sessions/{session_id}")
async def update_session(session_id: UUID, body: RecordUpdate, records: Records) -> SessionView:
    session = await records.update_record("session", session_id, body)
    return await load_session_view(records.db, session)
