"""Phone numbers, stored in E.164."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError


def normalize_phone_number(text: str) -> str:
    """Check the length only, so that a prefix newer than the metadata is not refused."""
    if not phonenumbers.is_possible_number_string(text, "ID"):
        raise PydanticCustomError("invalid_phone", "value is not a phone number")
    number = phonenumbers.parse(text, "ID")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


PhoneNumber = Annotated[
    str, StringConstraints(max_length=32), AfterValidator(normalize_phone_number)
]
