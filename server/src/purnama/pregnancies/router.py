from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.pregnancies.schemas import PregnancyContent, PregnancyRecord
from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view

router = APIRouter(tags=["pregnancies"])


@router.post("/pregnancies", status_code=HTTPStatus.CREATED)
async def create_pregnancy(
    body: ContentBody[PregnancyContent], records: Records
) -> PregnancyRecord:
    return build_view(PregnancyRecord, await records.create_record("pregnancy", body))


@router.patch("/pregnancies/{pregnancy_id}")
async def update_pregnancy(
    pregnancy_id: UUID, body: RecordUpdate, records: Records
) -> PregnancyRecord:
    return build_view(PregnancyRecord, await records.update_record("pregnancy", pregnancy_id, body))
