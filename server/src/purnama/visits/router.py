from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.visits.schemas import VisitContent, VisitRecord

router = APIRouter(tags=["visits"])


@router.post("/visits", status_code=HTTPStatus.CREATED)
async def create_visit(body: ContentBody[VisitContent], records: Records) -> VisitRecord:
    return build_view(VisitRecord, await records.create_record("visit", body))


@router.patch("/visits/{visit_id}")
async def update_visit(visit_id: UUID, body: RecordUpdate, records: Records) -> VisitRecord:
    return build_view(VisitRecord, await records.update_record("visit", visit_id, body))
