"""The delivery job and the SMTP adapter, against a local SMTP server."""

import asyncio
import email
import email.policy
from dataclasses import replace
from datetime import timedelta

import pytest
from aiosmtpd.smtp import SMTP

from terrafolia.adapters.smtp import SmtpMailSender
from terrafolia.core.columns import get_current_time
from terrafolia.mail import jobs
from tests.support.account_factories import EMAIL, register


class SmtpHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.handle_RCPT = self.reply_to_recipient
        self.handle_DATA = self.store_message

    async def reply_to_recipient(self, _server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def store_message(self, _server, _session, envelope):
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def handler():
    return SmtpHandler()


@pytest.fixture
def start_smtp_server(handler):
    return lambda port=0: asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )


@pytest.fixture
async def smtp_server(start_smtp_server):
    async with await start_smtp_server() as server:
        yield server


@pytest.fixture
def adapters(adapters, settings, smtp_server):
    settings.smtp_host, settings.smtp_port = smtp_server.sockets[0].getsockname()
    settings.smtp_security = "none"
    settings.mail_sender = "accounts@example.com"
    return replace(adapters, mail=SmtpMailSender(settings))


@pytest.fixture
def deliver_after(runtime, monkeypatch):
    async def deliver(**duration):
        later = get_current_time() + timedelta(**duration)
        monkeypatch.setattr(jobs, "get_current_time", lambda: later)
        await jobs.deliver_pending_mail(runtime)

    return deliver


async def test_welcome_mail_arrives_in_the_users_language(client, handler, deliver_after):
    await register(client, name="Inês", language="pt")

    await deliver_after(minutes=0)

    [message] = handler.messages
    parts = [part for part in message.walk() if not part.is_multipart()]
    assert (message["To"], message["Subject"]) == (EMAIL, "Damos-lhe as boas-vindas à Terrafolia")
    assert [part.get_content_type() for part in parts] == ["text/plain", "text/html"]
    assert all("Olá, Inês" in part.get_content() for part in parts)


async def test_registration_enqueues_the_delivery_job(client, runtime):
    await register(client)

    queued_jobs = await runtime.job_queue.redis.queued_jobs(queue_name=runtime.job_queue.queue_name)

    assert [job.function for job in queued_jobs] == [jobs.DELIVER_MAIL_JOB.name]


async def test_concurrent_and_later_runs_send_once(client, handler, deliver_after):
    await register(client)

    await asyncio.gather(deliver_after(minutes=0), deliver_after(minutes=0))
    await deliver_after(minutes=5)

    assert len(handler.messages) == 1


async def test_mail_is_sent_after_an_smtp_outage(
    client, settings, handler, smtp_server, start_smtp_server, deliver_after
):
    smtp_server.close()
    await register(client)
    await deliver_after(minutes=0)
    assert handler.messages == []

    async with await start_smtp_server(settings.smtp_port):
        await deliver_after(minutes=2)

    assert len(handler.messages) == 1


@pytest.mark.parametrize(("reply", "expected_count"), [("451 Later", 1), ("550 No mailbox", 0)])
async def test_only_a_temporary_refusal_is_retried(
    client, handler, deliver_after, caplog, reply, expected_count
):
    handler.recipient_reply = reply
    await register(client)
    await deliver_after(minutes=0)

    handler.recipient_reply = "250 OK"
    await deliver_after(minutes=2)

    assert len(handler.messages) == expected_count
    assert EMAIL not in caplog.text


async def test_expired_code_is_not_sent(client, handler, deliver_after):
    await register(client)
    await client.post("/auth/password-reset", json={"email": EMAIL})

    await deliver_after(minutes=31)

    assert [message["Subject"] for message in handler.messages] == ["Welcome to Terrafolia"]


async def test_non_ascii_address_does_not_block_other_mail(client, handler, deliver_after):
    await register(client, email="inês@example.com")
    await register(client)

    await deliver_after(minutes=0)

    assert handler.messages[-1]["To"] == EMAIL
