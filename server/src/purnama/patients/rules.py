from collections.abc import Iterator
from functools import partial

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from purnama.errors import FieldError
from purnama.patients.schemas import PatientContent
from purnama.records.context import WriteContext
from purnama.records.errors import DuplicateRecordError, RuleViolationError, build_violation
from purnama.records.models import Record
from purnama.records.validation import Candidate, enforce_rules, find_future_dates, get_latest_date

MIN_AGE_YEARS = 10
MAX_AGE_YEARS = 60


async def check_patient(context: WriteContext, candidate: Candidate[PatientContent]) -> None:
    patient, stored = candidate.content, candidate.stored
    if (
        stored
        and stored.content["archived"] != patient.archived
        and stored.owner_id != context.author.id
    ):
        raise RuleViolationError("archived", "owner_only", "can be changed only by the owner")
    if stored is None or stored.content["nik"] != patient.nik:
        await require_unused_nik(context, patient.nik)
    enforce_rules(candidate, partial(find_patient_violations, context))


async def require_unused_nik(context: WriteContext, nik: str) -> None:
    query = select(Record.id).where(Record.facility_id == context.facility_id, Record.nik == nik)
    if existing_id := await context.db.scalar(query):
        raise DuplicateRecordError("nik", "must be unique in the facility", existing_id)


def find_patient_violations(context: WriteContext, patient: PatientContent) -> Iterator[FieldError]:
    today = get_latest_date(context)
    if patient.dob > today:
        yield from find_future_dates(context, {"dob": patient.dob})
    elif not MIN_AGE_YEARS <= relativedelta(today, patient.dob).years <= MAX_AGE_YEARS:
        requirement = f"must give an age from {MIN_AGE_YEARS} to {MAX_AGE_YEARS} years"
        yield build_violation("dob", "age_out_of_range", requirement)
