from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.models import Record
from purnama.records.schemas import FieldChange, RecordUpdate
from purnama.records.serialization import build_view
from purnama.visits.schemas import VisitContent, VisitView
from purnama.visits.status import get_visit_status

router = APIRouter(tags=["visits"])


def build_visit_view(visit: Record) -> VisitView:
    return build_view(VisitView, visit, status=get_visit_status(visit, datetime.now(UTC)))


@router.get("/pregnancies/{pregnancy_id}/visits")
async def list_visits(pregnancy_id: UUID, records: Records) -> list[VisitView]:
    views = map(build_visit_view, await records.list_records("visit", pregnancy_id))
    return sorted((view for view in views if not view.deleted_at), key=lambda view: view.due_at)


@router.post("/visits", status_code=HTTPStatus.CREATED)
async def create_visit(body: ContentBody[VisitContent], records: Records) -> VisitView:
    return build_visit_view(await records.create_record("visit", body))


@router.get("/visits/{visit_id}")
async def get_visit(visit_id: UUID, records: Records) -> VisitView:
    return build_visit_view(await records.read_record("visit", visit_id))


@router.patch("/visits/{visit_id}")
async def update_visit(visit_id: UUID, body: RecordUpdate, records: Records) -> VisitView:
    return build_visit_view(await records.update_record("visit", visit_id, body))


@router.delete("/visits/{visit_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_visit(visit_id: UUID, records: Records) -> None:
    """Set `deletedAt` on a planned visit. The row remains, so that the deletion syncs."""
    change = FieldChange(field="deletedAt", value=datetime.now(UTC))
    await records.update_record("visit", visit_id, RecordUpdate(changes=[change]))
