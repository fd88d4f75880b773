"""The history of a session: each update is kept with its author, time, reason and old values."""

from typing import Any

from purnama.records.changes import list_changed_fields
from purnama.records.content import dump_content, flatten_content
from purnama.records.context import WriteContext
from purnama.records.errors import RuleViolationError
from purnama.records.models import Record
from purnama.records.schemas import Amendment, FieldChange
from purnama.records.storage import replace_content


def list_changes(session: Record, content: dict[str, Any]) -> list[FieldChange]:
    """Compare with the stored content, so that the history does not depend on a client's claim."""
    previous_values, values = flatten_content(session.content), flatten_content(content)
    return [
        FieldChange(field=path, previous=previous_values.get(path), value=values.get(path))
        for path in list_changed_fields(session.content, content)
    ]


def require_reason(session: Record, content: dict[str, Any], reason: str | None) -> None:
    is_labour_entry = content["type"] == "INC" and all(
        change.previous in (None, []) for change in list_changes(session, content)
    )
    if reason is None and not is_labour_entry:
        raise RuleViolationError("reason", "reason_required", "is required to amend a session")


async def amend_session(
    context: WriteContext, session: Record, content: dict[str, Any], reason: str | None
) -> None:
    amendment = Amendment(
        id=context.operation_id,
        author_id=context.author.id,
        amended_at=context.saved_at,
        reason=reason,
        changes=list_changes(session, content),
    )
    await replace_content(context, session, content)
    session.amendments = [*(session.amendments or []), dump_content(amendment)]
