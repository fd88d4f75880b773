"""The latest value of each finding of a pregnancy, by clinical time."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from purnama.pregnancies.timeline import Timeline
from purnama.records.content import dump_content


@dataclass(frozen=True)
class Reading:
    """The camelCase findings of one session, labour observation or delivery."""

    measured_at: datetime
    values: dict[str, Any]


@dataclass(frozen=True)
class Measurement:
    value: Any
    reading: Reading


def list_readings(timeline: Timeline) -> Iterator[Reading]:
    for session in timeline.sessions:
        if session.type != "INC":
            yield Reading(session.date, dump_content(session.fields))
            continue
        fields = session.fields
        # The blood loss of a delivery is a total at the end of the third stage.
        measured_at = fields.placenta_delivered_at or fields.delivered_at or session.date
        yield Reading(measured_at, dump_content(fields.model_copy(update={"observations": None})))
        for observation in fields.observations or []:
            yield Reading(observation.observed_at, dump_content(observation))


def get_latest_measurements(timeline: Timeline) -> dict[str, Measurement]:
    """Map each field, such as `hbGdl`, to the latest reading that contains it."""
    readings = sorted(list_readings(timeline), key=lambda reading: reading.measured_at)
    measurements = {
        field: Measurement(value, reading)
        for reading in readings
        for field, value in reading.values.items()
    }
    # Blood loss is a running total, and that of the birth record is edited without a time of its
    # own. The latest total is therefore the largest.
    if totals := [reading for reading in reversed(readings) if "bloodLossMl" in reading.values]:
        largest = max(totals, key=lambda reading: reading.values["bloodLossMl"])
        measurements["bloodLossMl"] = Measurement(largest.values["bloodLossMl"], largest)
    return measurements
