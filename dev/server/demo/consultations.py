"""Stores the demo's CTG traces and consultations through the server's own services."""

import json
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from dev.ctg_device.generator import Scenario, generate_samples
from purnama.auth.models import User
from purnama.consultations.answers import answer_consultation
from purnama.consultations.claims import claim_consultation
from purnama.consultations.messages import send_message
from purnama.consultations.models import Consultation
from purnama.consultations.requests import request_consultation
from purnama.consultations.schemas import ConsultationAnswer, ConsultationRequest, MessageRequest
from purnama.ctg.intake import store_upload
from purnama.ctg.linking import link_ctg
from purnama.ctg.models import CtgSession
from purnama.ctg.schemas import CtgUpload
from purnama.records.models import Record


async def seed_trace(
    db: AsyncSession, midwife: User, scenario: Scenario, minutes_ago: int
) -> CtgSession:
    content = json.dumps({"samples": generate_samples(scenario, seed=minutes_ago)}).encode()
    started_at = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    upload = CtgUpload(
        device_serial="CTG-DEMO-01", started_at=started_at, file=UploadFile(BytesIO(content))
    )
    return await store_upload(db, midwife, upload)


async def seed_request(
    db: AsyncSession, midwife: User, ctg: CtgSession, pregnancy: Record, question: str
) -> Consultation:
    await link_ctg(db, midwife, ctg, pregnancy.id)
    request = ConsultationRequest(
        id=uuid4(), ctg_id=ctg.id, pregnancy_id=pregnancy.id, question=question
    )
    return await request_consultation(db, midwife, request)


async def seed_consultations(
    db: AsyncSession, midwife: User, obstetrician: User, pregnancy_by_name: dict[str, Record]
) -> None:
    """Store one answered consultation, one open consultation and one unlinked trace."""
    ctg = await seed_trace(db, midwife, Scenario.DECELERATIONS, minutes_ago=120)
    question = "Ada deselerasi berulang, Dok. Mohon sarannya."
    consultation = await seed_request(db, midwife, ctg, pregnancy_by_name["Nurhayati"], question)
    await claim_consultation(db, obstetrician, consultation.id)
    for sender, text in [(obstetrician, "Ketuban sudah pecah?"), (midwife, "Belum, masih utuh.")]:
        await send_message(db, sender, consultation, MessageRequest(id=uuid4(), text=text))
    advice = "Baringkan ibu miring kiri dan rujuk ke RS hari ini untuk pemantauan lanjutan."
    answer = ConsultationAnswer(conclusion="suspicious", advice=advice)
    await answer_consultation(db, obstetrician, consultation, answer)

    ctg = await seed_trace(db, midwife, Scenario.NORMAL, minutes_ago=70)
    question = "Sudah lewat HPL 10 hari, belum ada his. Apakah masih bisa ditunggu, Dok?"
    await seed_request(db, midwife, ctg, pregnancy_by_name["Maria Kolo"], question)

    await seed_trace(db, midwife, Scenario.SIGNAL_LOSS, minutes_ago=30)
