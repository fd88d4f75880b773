from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class Invitation(Base):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Both are null for an obstetrician, whom the operator invites.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    facility_id: Mapped[UUID | None] = mapped_column(ForeignKey("facilities.id"), index=True)
    role: Mapped[str]
    destination: Mapped[str] = mapped_column(index=True)
    # The worker sets it when it generates the code.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
