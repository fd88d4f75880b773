from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.sessions.schemas import SessionContent, SessionRecord

router = APIRouter(tags=["sessions"])


@router.post("/sessions", status_code=HTTPStatus.CREATED)
async def create_session(body: ContentBody[SessionContent], records: Records) -> SessionRecord:
    return build_view(SessionRecord, await records.create_record("session", body))


@router.patch("/sessions/{session_id}")
async def update_session(session_id: UUID, body: RecordUpdate, records: Records) -> SessionRecord:
    return build_view(SessionRecord, await records.update_record("session", session_id, body))
