from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.risks.schemas import ManualRiskContent, ManualRiskRecord

router = APIRouter(tags=["risks"])


@router.post("/manual-risks", status_code=HTTPStatus.CREATED)
async def create_manual_risk(
    body: ContentBody[ManualRiskContent], records: Records
) -> ManualRiskRecord:
    return build_view(ManualRiskRecord, await records.create_record("manualRisk", body))


@router.patch("/manual-risks/{manual_risk_id}")
async def update_manual_risk(
    manual_risk_id: UUID, body: RecordUpdate, records: Records
) -> ManualRiskRecord:
    return build_view(
        ManualRiskRecord, await records.update_record("manualRisk", manual_risk_id, body)
    )
