from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from purnama.database import Base


class OutboxMessage(Base):
    """An undelivered SMS or e-mail. The broker carries only its id; delivery deletes the row."""

    __tablename__ = "outbox_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    destination: Mapped[str]
    subject: Mapped[str]
    # The worker fills in $code and $facility from the verification or the invitation.
    text: Mapped[str]
    verification_id: Mapped[UUID | None]
    invitation_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
