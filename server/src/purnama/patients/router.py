from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.patients.schemas import PatientContent, PatientRecord
from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view

router = APIRouter(tags=["patients"])


@router.post("/patients", status_code=HTTPStatus.CREATED)
async def create_patient(body: ContentBody[PatientContent], records: Records) -> PatientRecord:
    return build_view(PatientRecord, await records.create_record("patient", body))


@router.patch("/patients/{patient_id}")
async def update_patient(patient_id: UUID, body: RecordUpdate, records: Records) -> PatientRecord:
    return build_view(PatientRecord, await records.update_record("patient", patient_id, body))
