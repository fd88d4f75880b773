from collections.abc import Iterator
from functools import partial

from purnama.errors import FieldError
from purnama.records.context import WriteContext
from purnama.records.errors import build_violation
from purnama.records.validation import Candidate, enforce_rules, find_future_dates
from purnama.referrals.schemas import ReferralContent


async def check_referral(context: WriteContext, candidate: Candidate[ReferralContent]) -> None:
    enforce_rules(candidate, partial(find_referral_violations, context))


def find_referral_violations(
    context: WriteContext, referral: ReferralContent
) -> Iterator[FieldError]:
    referred_at, returned_at = referral.referred_at, referral.returned_at
    yield from find_future_dates(context, {"referredAt": referred_at, "returnedAt": returned_at})
    if returned_at and returned_at < referred_at:
        yield build_violation("returnedAt", "before_referral", "must not precede referredAt")
