from datetime import datetime, timedelta

from purnama.records.models import Record

MISSED_AFTER = timedelta(hours=24)


def is_planned_visit(record: Record) -> bool:
    return record.content.get("status") == "planned" and "deletedAt" not in record.content


def is_cancelled_by_server(visit: Record) -> bool:
    return bool(visit.field_updates.get("status", {}).get("isAutomatic"))


def get_visit_status(visit: Record, now: datetime) -> str:
    """Return the status at `now`. A planned visit is missed 24 hours after `dueAt`."""
    is_overdue = now - datetime.fromisoformat(visit.content["dueAt"]) >= MISSED_AFTER
    return "missed" if is_planned_visit(visit) and is_overdue else str(visit.content["status"])
