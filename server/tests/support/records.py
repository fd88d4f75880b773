"""Builders of record content and sync operations. Their dates are valid at `NOW`."""

from datetime import UTC, datetime
from itertools import count
from uuid import uuid4

from purnama.records.content import flatten_content

NOW = datetime(2027, 1, 9, 3, tzinfo=UTC)
SAVED_AT = "2027-01-09T02:00:00.000Z"
ADMITTED_AT = "2027-01-02T13:00:00.000Z"
DELIVERED_AT = "2027-01-02T19:00:00.000Z"
NIK_SEQUENCE = count(3204015005990001)


def create_id():
    return str(uuid4())


def build_patient(**overrides):
    return {"name": "Siti Aminah", "nik": str(next(NIK_SEQUENCE)), "dob": "1999-05-10"} | overrides


def build_pregnancy(patient_id, **overrides):
    dates = {"registeredOn": "2026-08-01", "lmp": "2026-03-25"}
    return {"patientId": patient_id, "gravida": 2, "para": 1, "abortus": 0} | dates | overrides


def build_outcome(date="2027-01-03", **overrides):
    return {"type": "live_birth", "date": date} | overrides


def build_anc(pregnancy_id, date="2026-12-04T02:00:00.000Z", **fields):
    return build_session("ANC", pregnancy_id, date, {"weightKg": 60} | fields)


def build_inc(pregnancy_id, date=ADMITTED_AT, **fields):
    return build_session("INC", pregnancy_id, date, fields)


def build_pnc(pregnancy_id, date="2027-01-07T02:00:00.000Z", **fields):
    return build_session("PNC", pregnancy_id, date, {"temperatureC": 36.8} | fields)


def build_session(session_type, pregnancy_id, date, fields):
    return {"type": session_type, "pregnancyId": pregnancy_id, "date": date, "fields": fields}


def build_observation(observed_at=ADMITTED_AT, **findings):
    return {"id": create_id(), "observedAt": observed_at, "pulseBpm": 80} | findings


def build_visit(pregnancy_id, **overrides):
    due_at = "2027-01-20T02:00:00.000Z"
    return {"pregnancyId": pregnancy_id, "dueAt": due_at, "kind": "ANC"} | overrides


def build_manual_risk(pregnancy_id, **overrides):
    risk = {"code": "breech_presentation", "active": True, "detectedAt": ADMITTED_AT}
    return {"pregnancyId": pregnancy_id} | risk | overrides


def build_referral(pregnancy_id, **overrides):
    referral = {"referredAt": ADMITTED_AT, "destination": "RSUD Soreang", "reason": "Hipertensi"}
    return {"pregnancyId": pregnancy_id} | referral | overrides


def build_operation(operation_type, record_id, payload):
    return {
        "id": create_id(),
        "type": operation_type,
        "recordId": record_id,
        "payload": payload,
        "createdAt": SAVED_AT,
    }


def build_create(record_type, content, record_id=None):
    return build_operation(f"{record_type}.create", record_id or create_id(), content)


def build_merge(alias_id, target):
    return build_operation(f"{target['recordType']}.merge", alias_id, {"targetId": target["id"]})


def build_update(record, values_by_field, reason=None):
    """Build the update of a phone whose copy is `record`."""
    previous_values = flatten_content(record)
    changes = [
        {"field": field, "previous": previous_values.get(field), "value": value}
        for field, value in values_by_field.items()
    ]
    payload = {"changes": changes, "reason": reason}
    return build_operation(f"{record['recordType']}.update", record["id"], payload)


def get_observation_path(observation):
    return f"fields.observations.{observation['id']}"


def list_errors(result):
    """Return the `(field, code)` pairs of a result. Only an applied result has none."""
    errors = [] if result.get("status") == "applied" else result["errors"]
    return [(error["field"], error["code"]) for error in errors]
