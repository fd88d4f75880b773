from purnama.records.context import WriteContext
from purnama.records.validation import Candidate, enforce_rules, find_future_dates
from purnama.referrals.schemas import ReferralContent


async def check_referral(context: WriteContext, candidate: Candidate[ReferralContent]) -> None:
    enforce_rules(
        candidate,
        lambda referral: find_future_dates(
            context, {"referredAt": referral.referred_at, "returnedAt": referral.returned_at}
        ),
    )
