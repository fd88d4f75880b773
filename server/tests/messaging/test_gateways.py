from email import message_from_bytes, policy
from types import SimpleNamespace

import aiosmtplib
import httpx
import pytest
from aiohttp import test_utils, web
from aiosmtpd.controller import Controller

from purnama.messaging.gateways import HttpSmsGateway, RecipientRejectedError, SmtpMailGateway
from purnama.settings import GatewaySettings


class SmtpHandler:
    def __init__(self):
        self.recipient_reply = "250 OK"
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(unused_tcp_port):
    controller = Controller(SmtpHandler(), hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
async def sms_server():
    state = SimpleNamespace(status=202, requests=[])

    async def record_request(request):
        state.requests.append((request.headers["Authorization"], await request.json()))
        return web.Response(status=state.status)

    async with test_utils.RawTestServer(record_request) as server:
        state.url = str(server.make_url("/messages"))
        yield state


@pytest.fixture
def gateway_settings(sms_server, smtp_server):
    return GatewaySettings(
        sms_gateway_url=sms_server.url,
        sms_gateway_token="sms-token",
        smtp_host=smtp_server.hostname,
        smtp_port=smtp_server.port,
        smtp_security="none",
        mail_sender="Purnama <noreply@example.com>",
    )


@pytest.fixture
def send_sms(gateway_settings):
    return lambda: HttpSmsGateway(gateway_settings).send_sms("+6281234567890", "Halo")


@pytest.fixture
def send_mail(gateway_settings):
    return lambda: SmtpMailGateway(gateway_settings).send_mail("ayu@example.com", "Kode", "Halo")


async def test_sms_is_posted_with_the_token(sms_server, send_sms):
    await send_sms()

    assert sms_server.requests == [("Bearer sms-token", {"to": "+6281234567890", "text": "Halo"})]


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(422, RecipientRejectedError), (429, httpx.HTTPStatusError), (503, httpx.HTTPStatusError)],
)
async def test_sms_failure_is_classified(sms_server, send_sms, status, expected_error):
    sms_server.status = status

    with pytest.raises(expected_error):
        await send_sms()


async def test_mail_reaches_the_smtp_server(smtp_server, send_mail):
    await send_mail()

    [message] = smtp_server.handler.messages
    fields = (message["To"], message["Subject"], message.get_content().strip())
    assert fields == ("ayu@example.com", "Kode", "Halo")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 Unknown", RecipientRejectedError), ("450 Later", aiosmtplib.SMTPRecipientsRefused)],
)
async def test_mail_failure_is_classified(smtp_server, send_mail, reply, expected_error):
    smtp_server.handler.recipient_reply = reply

    with pytest.raises(expected_error):
        await send_mail()


async def test_starttls_does_not_fall_back_to_plain_text(gateway_settings, send_mail):
    gateway_settings.smtp_security = "starttls"

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await send_mail()
