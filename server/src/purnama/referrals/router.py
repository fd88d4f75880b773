from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from purnama.records.dependencies import ContentBody, Records
from purnama.records.schemas import RecordUpdate
from purnama.records.serialization import build_view
from purnama.referrals.schemas import ReferralContent, ReferralRecord

router = APIRouter(tags=["referrals"])


@router.post("/referrals", status_code=HTTPStatus.CREATED)
async def create_referral(body: ContentBody[ReferralContent], records: Records) -> ReferralRecord:
    return build_view(ReferralRecord, await records.create_record("referral", body))


@router.patch("/referrals/{referral_id}")
async def update_referral(
    referral_id: UUID, body: RecordUpdate, records: Records
) -> ReferralRecord:
    return build_view(ReferralRecord, await records.update_record("referral", referral_id, body))
