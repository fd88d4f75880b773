"""The dates of a pregnancy: its start, its end, its gestational age and its status."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from purnama.pregnancies.schemas import (
    Gestation,
    GestationalCategory,
    PregnancyContent,
    PregnancyStatus,
)
from purnama.sessions.schemas import IncSessionContent, SessionContent

PREGNANCY_DURATION = timedelta(days=280)
TERM_FROM_DAYS = 259
SEROTINUS_FROM_DAYS = 294


@dataclass(frozen=True)
class Timeline:
    """A value typed `date` is a calendar date or an instant, as an outcome has no time of day."""

    pregnancy: PregnancyContent
    all_sessions: Sequence[SessionContent]
    time_zone: ZoneInfo

    @property
    def sessions(self) -> list[SessionContent]:
        return [session for session in self.all_sessions if not session.voided]

    @property
    def labours(self) -> list[IncSessionContent]:
        return [session for session in self.sessions if session.type == "INC"]

    @property
    def edd(self) -> date | None:
        lmp = self.pregnancy.lmp
        return self.pregnancy.edd_override or (lmp + PREGNANCY_DURATION if lmp else None)

    @property
    def start_date(self) -> date | None:
        return self.edd - PREGNANCY_DURATION if self.edd else None

    @property
    def end(self) -> date | None:
        """The instant of the delivery, else the date of the outcome."""
        for labour in self.labours:
            if labour.fields.delivered_at:
                return labour.fields.delivered_at
        return self.pregnancy.outcome.date if self.pregnancy.outcome else None

    @property
    def status(self) -> PregnancyStatus:
        if self.pregnancy.closed_on:
            return "closed"
        if self.end:
            return "postnatal"
        is_in_labour = any(labour.fields.disposition is None for labour in self.labours)
        return "intrapartum" if is_in_labour else "pregnant"

    def get_local_date(self, value: date) -> date:
        return value.astimezone(self.time_zone).date() if isinstance(value, datetime) else value

    def get_day_start(self, local_date: date) -> datetime:
        return datetime.combine(local_date, time.min, self.time_zone)

    def is_before(self, first: date | None, second: date | None) -> bool:
        """Compare two instants exactly and anything else by local date. None precedes nothing."""
        if first is None or second is None:
            return False
        if isinstance(first, datetime) and isinstance(second, datetime):
            return first < second
        return self.get_local_date(first) < self.get_local_date(second)

    def get_reference_date(self, instant: datetime) -> date:
        """Return the local date of `instant`, frozen at the end or else at the closure."""
        local_date = self.get_local_date(instant)
        limit = self.end or self.pregnancy.closed_on
        return min(local_date, self.get_local_date(limit)) if limit else local_date

    def get_ga_days(self, instant: datetime) -> int | None:
        """Return the gestational age at `instant`, or None without an EDD or before the start."""
        reference_date = self.get_reference_date(instant)
        if self.start_date is None or reference_date < self.start_date:
            return None
        return (reference_date - self.start_date).days

    def get_gestation(self, instant: datetime) -> Gestation:
        ga_days = self.get_ga_days(instant)
        category = get_gestational_category(ga_days)
        return Gestation(edd=self.edd, ga_days=ga_days, category=category, status=self.status)


def get_gestational_category(ga_days: int | None) -> GestationalCategory | None:
    if ga_days is None:
        return None
    if ga_days < TERM_FROM_DAYS:
        return "preterm"
    return "term" if ga_days < SEROTINUS_FROM_DAYS else "serotinus"
