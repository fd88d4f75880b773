"""Fake SMS and mail gateways."""

from collections.abc import Callable
from dataclasses import dataclass

from purnama.messaging.gateways import Gateways


@dataclass(frozen=True)
class FakeGateway:
    handle_message: Callable[[str, str], None]

    async def send_sms(self, phone: str, text: str) -> None:
        self.handle_message(phone, text)

    async def send_mail(self, email: str, subject: str, text: str) -> None:
        self.handle_message(email, text)


def create_fake_gateways(handle_message: Callable[[str, str], None]) -> Gateways:
    """Both gateways call `handle_message(destination, text)` and send nothing."""
    gateway = FakeGateway(handle_message)
    return Gateways(sms=gateway, mail=gateway)
