"""The formats of the verification code and the invitation code."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

# Omits the characters that are misread for one another: 0 and O; 1, I and L.
INVITATION_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITATION_CODE_LENGTH = 8


def generate_verification_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def generate_invitation_code() -> str:
    return "".join(secrets.choice(INVITATION_ALPHABET) for _ in range(INVITATION_CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Remove separators and convert to upper case."""
    return re.sub(r"[\W_]", "", text).upper()


Code = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(normalize_code)
]
