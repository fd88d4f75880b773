"""A destination is the e-mail address or the E.164 phone number that identifies an account."""

from typing import Annotated, Self

from pydantic import AfterValidator, EmailStr, model_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.phone_numbers import PhoneNumber
from purnama.schemas import ApiModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class DestinationRequest(ApiModel):
    email: Email | None = None
    phone: PhoneNumber | None = None

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise PydanticCustomError("one_destination", "give exactly one of email and phone")
        return self

    @property
    def destination(self) -> str:
        return str(self.email or self.phone)


def is_email(destination: str) -> bool:
    return "@" in destination


def normalize_destination(text: str) -> str:
    field_name = "email" if is_email(text) else "phone"
    return DestinationRequest.model_validate({field_name: text}).destination


async def find_user(db: AsyncSession, destination: str) -> User | None:
    column = User.email if is_email(destination) else User.phone
    # Callers hold the lock on `destination`; a row loaded before they took it may be stale.
    query = select(User).where(column == destination).execution_options(populate_existing=True)
    return (await db.scalars(query)).one_or_none()
