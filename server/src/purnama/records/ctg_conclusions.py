"""Copies an obstetrician's conclusion into the records, so that the midwife has it offline."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.records.content import dump_content
from purnama.records.context import begin_write
from purnama.records.models import Record
from purnama.records.queries import get_record, list_related_records
from purnama.records.schemas import CtgConclusionContent
from purnama.records.storage import insert_record, replace_content


async def save_ctg_conclusion(
    db: AsyncSession, author: User, facility_id: UUID, conclusion: CtgConclusionContent
) -> Record:
    """Create or replace the record of `conclusion.consultation_id`. The caller authorizes it."""
    context = await begin_write(db, author, facility_id)
    pregnancy = await get_record(db, facility_id, "pregnancy", conclusion.pregnancy_id)
    content = dump_content(conclusion) | {"pregnancyId": str(pregnancy.id)}
    for record in await list_related_records(db, pregnancy, "ctgConclusion"):
        if record.content["consultationId"] == content["consultationId"]:
            await replace_content(context, record, content)
            return record
    return await insert_record(context, "ctgConclusion", uuid4(), pregnancy, content)
