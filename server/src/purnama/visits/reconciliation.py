"""Settles concurrent visit changes that leave the midwife nothing to choose between."""

from purnama.records.models import Record
from purnama.records.schemas import FieldChange
from purnama.visits.status import is_cancelled_by_server

# When two phones both delete or both complete a visit, the first value is kept.
FIRST_WRITE_FIELDS = ("deletedAt", "sessionId")


def reconcile_visit_changes(visit: Record, changes: list[FieldChange]) -> list[FieldChange]:
    changes_by_field = {
        change.field: change for change in changes if not is_repeated_write(visit, change)
    }
    is_completion = any(change.field == "status" and change.value == "done" for change in changes)
    if is_completion and is_cancelled_by_server(visit):
        changes_by_field["status"] = FieldChange(field="status", previous="cancelled", value="done")
    if is_completion or "dueAt" in changes_by_field:
        # A concurrent deletion would hide this edit, so the visit is restored.
        restoration = FieldChange(field="deletedAt", previous=visit.content.get("deletedAt"))
        changes_by_field.setdefault("deletedAt", restoration)
    return list(changes_by_field.values())


def is_repeated_write(visit: Record, change: FieldChange) -> bool:
    fills_field = change.previous is None and change.value is not None
    return change.field in FIRST_WRITE_FIELDS and fills_field and change.field in visit.content
