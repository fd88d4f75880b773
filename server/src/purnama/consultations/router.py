from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from purnama.auth.dependencies import CurrentClinician, CurrentMidwife, CurrentObstetrician
from purnama.consultations import answers, claims, messages, queries, requests
from purnama.consultations.dependencies import LockedConsultation
from purnama.consultations.read_marks import save_read_mark
from purnama.consultations.schemas import (
    ConsultationAnswer,
    ConsultationDetail,
    ConsultationFilter,
    ConsultationListItem,
    ConsultationRequest,
    MessageRequest,
    QueueItem,
    ReadMarkRequest,
)
from purnama.consultations.views import build_detail, build_list
from purnama.database import Database

router = APIRouter(prefix="/consultations", tags=["consultations"])


@router.post("", status_code=HTTPStatus.CREATED)
async def request_consultation(
    body: ConsultationRequest, midwife: CurrentMidwife, db: Database
) -> ConsultationDetail:
    return await build_detail(db, midwife, await requests.request_consultation(db, midwife, body))


@router.get("")
async def list_consultations(
    filters: Annotated[ConsultationFilter, Query()], user: CurrentClinician, db: Database
) -> list[ConsultationListItem]:
    return await build_list(db, user, await queries.list_consultations(db, user, filters))


@router.get("/queue")
async def list_queue(obstetrician: CurrentObstetrician, db: Database) -> list[QueueItem]:
    consultations = await queries.list_queue(db, obstetrician)
    return [QueueItem.model_validate(consultation) for consultation in consultations]


@router.get("/{consultation_id}")
async def get_consultation(
    consultation_id: UUID, user: CurrentClinician, db: Database
) -> ConsultationDetail:
    return await build_detail(db, user, await queries.get_consultation(db, user, consultation_id))


@router.post("/{consultation_id}/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    body: MessageRequest, user: CurrentClinician, consultation: LockedConsultation, db: Database
) -> ConsultationDetail:
    await messages.send_message(db, user, consultation, body)
    return await build_detail(db, user, consultation)


@router.post("/{consultation_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_consultation_read(
    body: ReadMarkRequest, user: CurrentClinician, consultation: LockedConsultation, db: Database
) -> None:
    await save_read_mark(db, user, consultation, body.sequence_number)


@router.post("/{consultation_id}/claim")
async def claim_consultation(
    consultation_id: UUID, obstetrician: CurrentObstetrician, db: Database
) -> ConsultationDetail:
    consultation = await claims.claim_consultation(db, obstetrician, consultation_id)
    return await build_detail(db, obstetrician, consultation)


@router.post("/{consultation_id}/release", status_code=HTTPStatus.NO_CONTENT)
async def release_consultation(
    obstetrician: CurrentObstetrician, consultation: LockedConsultation, db: Database
) -> None:
    await claims.release_consultation(db, obstetrician, consultation)


@router.post("/{consultation_id}/answer")
async def answer_consultation(
    body: ConsultationAnswer,
    obstetrician: CurrentObstetrician,
    consultation: LockedConsultation,
    db: Database,
) -> ConsultationDetail:
    await answers.answer_consultation(db, obstetrician, consultation, body)
    return await build_detail(db, obstetrician, consultation)


@router.post("/{consultation_id}/close")
async def close_consultation(
    obstetrician: CurrentObstetrician, consultation: LockedConsultation, db: Database
) -> ConsultationDetail:
    await answers.close_consultation(db, obstetrician, consultation)
    return await build_detail(db, obstetrician, consultation)


@router.post("/{consultation_id}/withdraw")
async def withdraw_consultation(
    midwife: CurrentMidwife, consultation: LockedConsultation, db: Database
) -> ConsultationDetail:
    await requests.withdraw_consultation(db, midwife, consultation)
    return await build_detail(db, midwife, consultation)
