"""The SMS and mail gateway interfaces, and their production implementations."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from http import HTTPStatus
from typing import Protocol

import aiosmtplib
import httpx

from purnama.settings import GatewaySettings

TIMEOUT_SECONDS = 15


class RecipientRejectedError(Exception):
    """The gateway refuses the destination, so a retry cannot succeed."""


class SmsGateway(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


class MailGateway(Protocol):
    async def send_mail(self, email: str, subject: str, text: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    mail: MailGateway


@dataclass(frozen=True)
class HttpSmsGateway:
    settings: GatewaySettings

    async def send_sms(self, phone: str, text: str) -> None:
        token = self.settings.sms_gateway_token.get_secret_value()
        async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
            response = await client.post(
                str(self.settings.sms_gateway_url),
                headers={"Authorization": f"Bearer {token}"},
                json={"to": phone, "text": text},
            )
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY):
            raise RecipientRejectedError
        response.raise_for_status()


@dataclass(frozen=True)
class SmtpMailGateway:
    settings: GatewaySettings

    async def send_mail(self, email: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.mail_sender
        message["To"] = email
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)
        try:
            await aiosmtplib.send(
                message,
                recipients=[email],
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=self.settings.smtp_password.get_secret_value(),
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            # SMTP 4xx replies, such as greylisting, are temporary.
            if error.recipients[0].code >= 500:
                raise RecipientRejectedError from error
            raise
