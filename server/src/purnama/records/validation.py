"""What the rules of every record type share."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Generic

from purnama.errors import FieldError, InvalidFieldsError
from purnama.records.content import ModelT, dump_content, flatten_content
from purnama.records.context import WriteContext
from purnama.records.errors import build_violation
from purnama.records.models import Record
from purnama.schemas import ApiModel

MAX_CLOCK_SKEW = timedelta(minutes=10)


@dataclass(frozen=True)
class Candidate(Generic[ModelT]):
    """Content that is about to be written. `stored` is None for a create."""

    content: ModelT
    stored: Record | None
    parent: Record | None

    def get_parent(self) -> Record:
        if self.parent is None:
            raise TypeError("a patient has no parent record")
        return self.parent


def read_value(content: ApiModel, path: str) -> object:
    """Return the value of a field, or of one key of an outcome or an observation."""
    values = flatten_content(dump_content(content))
    parent_path, _, name = path.rpartition(".")
    return values.get(path, values.get(parent_path, {}).get(name))


def enforce_rules(
    candidate: Candidate[ModelT], find_violations: Callable[[ModelT], Iterable[FieldError]]
) -> None:
    """Raise the violations that this write introduces.

    Time or another record can invalidate a stored value: a patient turns 61, a pregnancy is
    redated. Such a value is refused only when it is edited.
    """
    content = candidate.content
    violations = list(find_violations(content))
    if violations and candidate.stored:
        previous = content.model_validate(candidate.stored.content)
        previous_violations = list(find_violations(previous))
        violations = [
            violation
            for violation in violations
            if violation not in previous_violations
            or read_value(previous, violation.field) != read_value(content, violation.field)
        ]
    if violations:
        raise InvalidFieldsError(*violations)


def get_latest_date(context: WriteContext) -> date:
    """Return the latest date that a phone within the allowed clock skew shows as today."""
    return (context.now + MAX_CLOCK_SKEW).astimezone(context.time_zone).date()


def find_future_dates(
    context: WriteContext, values_by_field: Mapping[str, date | None]
) -> Iterator[FieldError]:
    latest_instant = context.now + MAX_CLOCK_SKEW
    for field, value in values_by_field.items():
        limit = latest_instant if isinstance(value, datetime) else get_latest_date(context)
        if value and value > limit:
            yield build_violation(field, "future_date", "must not be in the future")
