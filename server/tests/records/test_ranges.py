import pytest

from purnama.errors import InvalidFieldsError
from purnama.patients.schemas import PatientContent
from purnama.pregnancies.schemas import PregnancyContent, PregnancyOutcome
from purnama.records.content import parse_payload
from purnama.sessions.measurements import Newborn
from purnama.sessions.schemas import AncFields, IncFields, LabourObservation, PncFields
from tests.support.records import (
    build_observation,
    build_outcome,
    build_patient,
    build_pregnancy,
    create_id,
    list_errors,
)

REQUIRED_VALUES = {
    PatientContent: build_patient(),
    PregnancyContent: build_pregnancy(create_id()),
    PregnancyOutcome: build_outcome(),
    LabourObservation: build_observation(),
    Newborn: {"status": "live"},
}


def validate_field(schema, field, value):
    try:
        parse_payload(schema, REQUIRED_VALUES.get(schema, {}) | {field: value})
    except InvalidFieldsError as error:
        return list_errors(error.body.model_dump())
    return []


@pytest.mark.parametrize(
    ("schema", "field", "minimum", "maximum", "step"),
    [
        (PatientContent, "heightCm", 100, 200, 0.1),
        (PregnancyContent, "gravida", 1, 20, 1),
        (PregnancyContent, "para", 0, 20, 1),
        (PregnancyContent, "abortus", 0, 20, 1),
        (PregnancyContent, "prePregnancyWeightKg", 30, 200, 0.1),
        (PregnancyOutcome, "bloodLossMl", 0, 10_000, 1),
        (AncFields, "bpSys", 60, 260, 1),
        (AncFields, "bpDia", 30, 160, 1),
        (AncFields, "weightKg", 30, 200, 0.1),
        (AncFields, "hbGdl", 3, 20, 0.1),
        (AncFields, "fhrBpm", 50, 240, 1),
        (AncFields, "secondFetusFhrBpm", 50, 240, 1),
        (AncFields, "muacCm", 10, 60, 0.1),
        (AncFields, "fundalCm", 5, 50, 0.1),
        (AncFields, "ironTabletCount", 0, 200, 1),
        (LabourObservation, "dilationCm", 0, 10, 0.1),
        (LabourObservation, "contractionCount", 0, 10, 1),
        (LabourObservation, "contractionDurationSec", 0, 180, 1),
        (LabourObservation, "descentFifths", 0, 5, 1),
        (LabourObservation, "pulseBpm", 30, 220, 1),
        (IncFields, "bloodLossMl", 0, 10_000, 1),
        (Newborn, "weightG", 300, 7000, 1),
        (Newborn, "apgar1", 0, 10, 1),
        (Newborn, "apgar5", 0, 10, 1),
        (PncFields, "temperatureC", 32, 43, 0.1),
    ],
)
def test_range_includes_both_limits_and_nothing_beyond(schema, field, minimum, maximum, step):
    values = [minimum - step, minimum, maximum, maximum + step]

    errors = [validate_field(schema, field, value) for value in values]

    assert errors == [[(field, "out_of_range")], [], [], [(field, "out_of_range")]]


@pytest.mark.parametrize(
    ("field", "length", "code"),
    [
        ("nik", 15, "string_pattern_mismatch"),
        ("nik", 16, None),
        ("nik", 17, "string_pattern_mismatch"),
        ("name", 0, "too_short"),
        ("name", 200, None),
        ("name", 201, "too_long"),
        ("address", 5000, None),
        ("address", 5001, "too_long"),
        ("phone", 2, "invalid_phone"),
    ],
)
def test_patient_text_is_limited_in_length(field, length, code):
    errors = validate_field(PatientContent, field, "1" * length)

    assert errors == ([(field, code)] if code else [])
