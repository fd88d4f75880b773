from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.audit.service import record_audit_event
from purnama.auth.dependencies import CurrentManager, CurrentMember
from purnama.database import Database
from purnama.patients.ownership import transfer_patient
from purnama.patients.schemas import (
    OwnerUpdate,
    PatientContent,
    PatientListItem,
    PatientPage,
    PatientRecord,
    PatientSearch,
)
from purnama.patients.search import find_patients, load_list_item
from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view

router = APIRouter(tags=["patients"])


@router.post("/patients/search")
async def search_patients(body: PatientSearch, user: CurrentMember, db: Database) -> PatientPage:
    """The query is in the body, because URLs are logged and must hold no patient data."""
    record_audit_event(db, "patient.search", user)
    return await find_patients(db, user.facility_id, body)


@router.post("/patients", status_code=HTTPStatus.CREATED)
async def create_patient(body: ContentBody[PatientContent], records: Records) -> PatientRecord:
    return build_view(PatientRecord, await records.create_record("patient", body))


@router.get("/patients/{patient_id}")
async def get_patient(patient_id: UUID, records: Records) -> PatientRecord:
    return build_view(PatientRecord, await records.read_record("patient", patient_id))


@router.patch("/patients/{patient_id}")
async def update_patient(patient_id: UUID, body: RecordUpdate, records: Records) -> PatientRecord:
    return build_view(PatientRecord, await records.update_record("patient", patient_id, body))


@router.put("/patients/{patient_id}/owner")
async def update_patient_owner(
    patient_id: UUID, body: OwnerUpdate, user: CurrentManager, db: Database
) -> PatientListItem:
    return await load_list_item(db, await transfer_patient(db, user, patient_id, body.owner_id))
