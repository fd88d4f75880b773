from collections.abc import Iterable
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.facilities.models import Facility
from purnama.pregnancies.schemas import PregnancyContent
from purnama.pregnancies.timeline import Timeline
from purnama.records.models import Record
from purnama.records.queries import list_related_records
from purnama.sessions.schemas import parse_session


def build_timeline(pregnancy: Record, sessions: Iterable[Record], time_zone: ZoneInfo) -> Timeline:
    return Timeline(
        PregnancyContent.model_validate(pregnancy.content),
        [parse_session(session.content) for session in sessions],
        time_zone,
    )


async def load_timeline(db: AsyncSession, pregnancy: Record) -> Timeline:
    facility = await db.get_one(Facility, pregnancy.facility_id)
    sessions = await list_related_records(db, pregnancy, "session")
    return build_timeline(pregnancy, sessions, ZoneInfo(facility.time_zone))
