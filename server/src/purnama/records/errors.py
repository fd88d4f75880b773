from uuid import UUID

from purnama.errors import ConflictError, FieldError, InvalidFieldsError
from purnama.records.models import Record
from purnama.records.schemas import FieldConflict


def build_violation(field: str, code: str, requirement: str) -> FieldError:
    return FieldError(field=field, code=code, message=f"{field} {requirement}")


class RuleViolationError(InvalidFieldsError):
    def __init__(self, field: str, code: str, requirement: str) -> None:
        super().__init__(build_violation(field, code, requirement))


class UnknownReferenceError(RuleViolationError):
    def __init__(self, field: str, resource_name: str) -> None:
        super().__init__(field, "not_found", f"must identify a {resource_name} of the facility")


class DuplicateRecordError(RuleViolationError):
    def __init__(self, field: str, requirement: str, existing_id: UUID) -> None:
        super().__init__(field, "duplicate", requirement)
        self.existing_id = existing_id


class EditConflictError(ConflictError):
    def __init__(self, record: Record, conflicts: list[FieldConflict]) -> None:
        errors = [
            build_violation(conflict.field, "conflict", "equals neither previous nor value")
            for conflict in conflicts
        ]
        super().__init__("conflict", "one or more fields were changed concurrently", errors)
        self.record = record
        self.conflicts = conflicts
