from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.referrals.schemas import ReferralContent, ReferralRecord

router = APIRouter(tags=["referrals"])


@router.get("/pregnancies/{pregnancy_id}/referrals")
async def list_referrals(pregnancy_id: UUID, records: Records) -> list[ReferralRecord]:
    referrals = await records.list_records("referral", pregnancy_id)
    return [build_view(ReferralRecord, referral) for referral in referrals]


@router.post("/referrals", status_code=HTTPStatus.CREATED)
async def create_referral(body: ContentBody[ReferralContent], records: Records) -> ReferralRecord:
    return build_view(ReferralRecord, await records.create_record("referral", body))


@router.patch("/referrals/{referral_id}")
async def update_referral(
    referral_id: UUID, body: RecordUpdate, records: Records
) -> ReferralRecord:
    return build_view(ReferralRecord, await records.update_record("referral", referral_id, body))
