"""Parses the file that the device's companion app uploads."""

import json
from dataclasses import dataclass
from itertools import pairwise

from pydantic import BaseModel, Field, ValidationError

from purnama.errors import InvalidFieldError, InvalidFieldsError, build_field_error

MAX_DURATION_SEC = 12 * 60 * 60
# Below a fetal monitor's range. Many devices report signal loss as 0.
MIN_FHR_BPM = 30


class Sample(BaseModel, allow_inf_nan=False):
    t: int = Field(ge=0)
    fhr: float | None = Field(ge=0, le=300)
    toco: float | None = Field(ge=0, le=255)


class TraceFile(BaseModel):
    samples: list[Sample] = Field(min_length=1, fail_fast=True)


@dataclass(frozen=True)
class Trace:
    fhr: list[int | None]
    toco: list[int | None]


def parse_samples(content: bytes) -> list[Sample]:
    if not content.strip():
        raise InvalidFieldError("file", "empty_file", "file is empty")
    try:
        # Given bytes, json.loads decodes UTF-8, UTF-16 and UTF-32, with or without a BOM.
        # parse_constant reads NaN and Infinity, which some encoders write for a gap, as null.
        document = json.loads(content, parse_constant=lambda name: None)
        return TraceFile.model_validate(document).samples
    except ValidationError as error:
        errors = [build_field_error(("file", *detail["loc"]), detail) for detail in error.errors()]
        raise InvalidFieldsError(*errors) from error
    except (ValueError, RecursionError) as error:
        raise InvalidFieldError("file", "json_invalid", f"file is not JSON: {error}") from error


def validate_sample_times(samples: list[Sample]) -> None:
    for index, (previous, sample) in enumerate(pairwise(samples), start=1):
        if sample.t <= previous.t:
            message = f"t={sample.t} must be greater than the previous sample's t={previous.t}"
            raise InvalidFieldError(f"file.samples.{index}.t", "unordered", message)
    if samples[-1].t >= MAX_DURATION_SEC:
        message = f"t={samples[-1].t} must be under {MAX_DURATION_SEC} s (12 hours) from startedAt"
        raise InvalidFieldError("file.samples", "too_long", message)


def parse_trace_file(content: bytes) -> Trace:
    """Return 1 Hz series that start at t=0. A second without a sample is None in both."""
    samples = parse_samples(content)
    validate_sample_times(samples)
    duration_sec = samples[-1].t + 1
    trace = Trace(fhr=[None] * duration_sec, toco=[None] * duration_sec)
    for sample in samples:
        if sample.fhr is not None and sample.fhr >= MIN_FHR_BPM:
            trace.fhr[sample.t] = round(sample.fhr)
        if sample.toco is not None:
            trace.toco[sample.t] = round(sample.toco)
    return trace
