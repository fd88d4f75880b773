from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.auth.dependencies import CurrentUser
from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.risks.assessment import assess_pregnancy, load_episode
from purnama.risks.catalogue import CATALOGUE, RiskCatalogue
from purnama.risks.schemas import Assessment, ManualRiskContent, ManualRiskRecord

router = APIRouter(tags=["risks"])


@router.get("/risk-factors")
async def get_risk_catalogue(user: CurrentUser) -> RiskCatalogue:
    return CATALOGUE


@router.get("/pregnancies/{pregnancy_id}/risks")
async def get_pregnancy_risks(pregnancy_id: UUID, records: Records) -> Assessment:
    pregnancy = await records.read_record("pregnancy", pregnancy_id)
    return assess_pregnancy(await load_episode(records.db, pregnancy), datetime.now(UTC))


@router.get("/pregnancies/{pregnancy_id}/manual-risks")
async def list_manual_risks(pregnancy_id: UUID, records: Records) -> list[ManualRiskRecord]:
    risks = await records.list_records("manualRisk", pregnancy_id)
    return [build_view(ManualRiskRecord, risk) for risk in risks]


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
