from collections.abc import Iterator
from functools import partial

from purnama.errors import FieldError
from purnama.records.context import WriteContext
from purnama.records.errors import build_violation
from purnama.records.validation import Candidate, enforce_rules, find_future_dates
from purnama.risks.catalogue import MANUAL_FACTOR_CODES
from purnama.risks.schemas import ManualRiskContent


async def check_manual_risk(context: WriteContext, candidate: Candidate[ManualRiskContent]) -> None:
    enforce_rules(candidate, partial(find_risk_violations, context))


def find_risk_violations(context: WriteContext, risk: ManualRiskContent) -> Iterator[FieldError]:
    if risk.code not in MANUAL_FACTOR_CODES:
        yield build_violation("code", "invalid", "must be a manual factor of the catalogue")
    yield from find_future_dates(context, {"detectedAt": risk.detected_at})
