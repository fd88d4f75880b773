"""Delivers one outbox message. Codes are generated here, so no table or broker holds one."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from string import Template
from uuid import UUID

import structlog
from sqlalchemy.orm import Session, sessionmaker

from purnama.auth.codes import generate_invitation_code, generate_verification_code
from purnama.auth.destinations import is_email
from purnama.auth.hashing import hash_secret, hash_token
from purnama.auth.models import Verification
from purnama.facilities.models import Facility
from purnama.invitations.models import Invitation
from purnama.messaging.gateways import Gateways, RecipientRejectedError
from purnama.messaging.models import OutboxMessage
from purnama.settings import Settings

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class DeliveryService:
    session_factory: sessionmaker[Session]
    settings: Settings
    gateways: Gateways

    def deliver_message(self, message_id: UUID) -> None:
        with self.session_factory.begin() as db:
            # The row lock prevents a republished task from sending the message a second time.
            message = db.get(OutboxMessage, message_id, with_for_update={"skip_locked": True})
            if message is None:
                return
            if message.expires_at > datetime.now(UTC) and (text := self.render_text(message)):
                asyncio.run(self.send_text(message, text))
            db.delete(message)

    def render_text(self, message: OutboxMessage) -> str | None:
        """Return None if the message's verification or invitation has ended.

        The code's hash commits in its own transaction, before the code can reach the user.
        """
        if message.verification_id:
            with self.session_factory.begin() as db:
                return self.issue_verification_code(db, message)
        if message.invitation_id:
            with self.session_factory.begin() as db:
                return self.issue_invitation_code(db, message)
        return message.text

    def issue_verification_code(self, db: Session, message: OutboxMessage) -> str | None:
        verification = db.get(Verification, message.verification_id, with_for_update=True)
        if verification is None or verification.expires_at <= datetime.now(UTC):
            return None
        code = generate_verification_code()
        verification.code_hash = hash_secret(code, self.settings)
        return Template(message.text).substitute(code=code)

    def issue_invitation_code(self, db: Session, message: OutboxMessage) -> str | None:
        invitation = db.get(Invitation, message.invitation_id, with_for_update=True)
        if invitation is None:
            return None
        values = {"code": generate_invitation_code()}
        invitation.code_hash = hash_token(values["code"])
        if invitation.facility_id:
            values["facility"] = db.get_one(Facility, invitation.facility_id).name
        return Template(message.text).substitute(values)

    async def send_text(self, message: OutboxMessage, text: str) -> None:
        try:
            if is_email(message.destination):
                await self.gateways.mail.send_mail(message.destination, message.subject, text)
            else:
                await self.gateways.sms.send_sms(message.destination, text)
        except RecipientRejectedError:
            logger.warning("message_recipient_rejected", message_id=str(message.id))
        else:
            logger.info("message_delivered", message_id=str(message.id))
