from typing import Annotated
from uuid import UUID

from fastapi import Depends

from purnama.auth.dependencies import CurrentClinician
from purnama.consultations.models import Consultation
from purnama.consultations.queries import get_consultation
from purnama.database import Database


async def lock_consultation(
    consultation_id: UUID, user: CurrentClinician, db: Database
) -> Consultation:
    return await get_consultation(db, user, consultation_id, for_update=True)


# The row lock serializes the writes to one consultation, so each sees the status that it changes.
LockedConsultation = Annotated[Consultation, Depends(lock_consultation)]
