"""The facility's patient list, filtered by name or NIK."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.patients.schemas import PatientListItem, PatientPage, PatientSearch
from purnama.records.models import Record

SELECT_LIST_ITEMS = select(
    Record.id,
    Record.content["name"].label("name"),
    Record.nik,
    Record.content["dob"].label("dob"),
    Record.content["archived"].label("archived"),
    Record.owner_id,
    User.name.label("owner_name"),
).join(User, User.id == Record.owner_id)


def build_search_conditions(query: str) -> list[ColumnElement[bool]]:
    """Match digits, with or without separators, in the NIK; otherwise every word in the name."""
    digits = re.sub(r"[\s.-]", "", query)
    if digits.isdecimal():
        return [func.strpos(Record.nik, digits) > 0]
    return [func.strpos(Record.search_name, func.lower(word)) > 0 for word in query.split()]


async def find_patients(
    db: AsyncSession, facility_id: UUID | None, search: PatientSearch
) -> PatientPage:
    order = (Record.search_name, Record.id)
    page_ids = (
        select(Record.id)
        .where(Record.facility_id == facility_id, Record.search_name.is_not(None))
        .where(Record.is_archived == search.archived, *build_search_conditions(search.query))
        .order_by(*order)
        .offset(search.offset)
        .limit(search.limit + 1)
    )
    rows = await db.execute(SELECT_LIST_ITEMS.where(Record.id.in_(page_ids)).order_by(*order))
    patients = [PatientListItem.model_validate(row) for row in rows]
    next_offset = search.offset + search.limit if len(patients) > search.limit else None
    return PatientPage(patients=patients[: search.limit], next_offset=next_offset)


async def load_list_item(db: AsyncSession, patient: Record) -> PatientListItem:
    rows = await db.execute(SELECT_LIST_ITEMS.where(Record.id == patient.id))
    return PatientListItem.model_validate(rows.one())
