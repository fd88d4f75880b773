from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.pregnancies.queries import load_timeline
from purnama.pregnancies.schemas import PregnancyContent, PregnancyView
from purnama.records.dependencies import ContentBody, Records
from purnama.records.models import Record
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view

router = APIRouter(tags=["pregnancies"])


async def load_pregnancy_view(db: AsyncSession, pregnancy: Record) -> PregnancyView:
    timeline = await load_timeline(db, pregnancy)
    return build_view(PregnancyView, pregnancy, **dict(timeline.get_gestation(datetime.now(UTC))))


@router.get("/patients/{patient_id}/pregnancies")
async def list_pregnancies(patient_id: UUID, records: Records) -> list[PregnancyView]:
    pregnancies = await records.list_records("pregnancy", patient_id)
    return [await load_pregnancy_view(records.db, pregnancy) for pregnancy in pregnancies]


@router.post("/pregnancies", status_code=HTTPStatus.CREATED)
async def create_pregnancy(body: ContentBody[PregnancyContent], records: Records) -> PregnancyView:
    pregnancy = await records.create_record("pregnancy", body)
    return await load_pregnancy_view(records.db, pregnancy)


@router.get("/pregnancies/{pregnancy_id}")
async def get_pregnancy(pregnancy_id: UUID, records: Records) -> PregnancyView:
    pregnancy = await records.read_record("pregnancy", pregnancy_id)
    return await load_pregnancy_view(records.db, pregnancy)


@router.patch("/pregnancies/{pregnancy_id}")
async def update_pregnancy(
    pregnancy_id: UUID, body: RecordUpdate, records: Records
) -> PregnancyView:
    pregnancy = await records.update_record("pregnancy", pregnancy_id, body)
    return await load_pregnancy_view(records.db, pregnancy)
