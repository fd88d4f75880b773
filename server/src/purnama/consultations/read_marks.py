from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.consultations.models import Consultation, ReadMark


async def save_read_mark(
    db: AsyncSession, user: User, consultation: Consultation, sequence_number: int
) -> None:
    """Advance the user's mark. It never moves back, nor past the end of the thread."""
    sequence_number = min(sequence_number, consultation.sequence_number)
    await db.execute(
        insert(ReadMark)
        .values(user_id=user.id, consultation_id=consultation.id, sequence_number=sequence_number)
        .on_conflict_do_update(
            index_elements=[ReadMark.user_id, ReadMark.consultation_id],
            set_={"sequence_number": sequence_number},
            where=ReadMark.sequence_number < sequence_number,
        )
    )


async def advance_sequence(db: AsyncSession, author: User, consultation: Consultation) -> None:
    """Count a message or the answer as unread for everyone but `author`, who gets the thread."""
    consultation.sequence_number += 1
    await save_read_mark(db, author, consultation, consultation.sequence_number)


async def count_unread(
    db: AsyncSession, user: User, consultations: Sequence[Consultation]
) -> dict[UUID, int]:
    counts = {consultation.id: consultation.sequence_number for consultation in consultations}
    query = select(ReadMark).filter_by(user_id=user.id).where(ReadMark.consultation_id.in_(counts))
    for mark in await db.scalars(query):
        # A mark that committed after `consultations` were read can be ahead of them.
        counts[mark.consultation_id] = max(counts[mark.consultation_id] - mark.sequence_number, 0)
    return counts
