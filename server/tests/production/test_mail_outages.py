"""Redis and SMTP outages, with the real worker, scheduler and SMTP adapter."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from aiosmtpd.smtp import SMTP

from terrafolia import background
from terrafolia.adapters.smtp import SmtpMailSender
from terrafolia.mail import jobs
from tests.support.account_factories import EMAIL, register, sign_in
from tests.support.conversation_factories import wait_until
from tests.support.tcp_proxy import TcpProxy


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def record_recipients(self, _server, _session, envelope):
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def handler():
    handler = RecordingHandler()
    handler.handle_DATA = handler.record_recipients
    return handler


@pytest.fixture
async def proxies(handler, redis_process):
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    proxies = {
        "smtp": TcpProxy(*smtp_server.sockets[0].getsockname()),
        "redis": TcpProxy("127.0.0.1", redis_process.port),
    }
    for proxy in proxies.values():
        await proxy.start()
    yield proxies
    for proxy in proxies.values():
        proxy.stop()
    smtp_server.close()


@pytest.fixture
def settings(settings, proxies):
    return settings.model_copy(
        update={
            "redis_url": proxies["redis"].rewrite_url("redis://localhost"),
            "smtp_host": "127.0.0.1",
            "smtp_port": proxies["smtp"].port,
            "smtp_security": "none",
            "mail_sender": "app@example.com",
        }
    )


@pytest.fixture(autouse=True)
async def run_background_processes(app, settings, adapters, monkeypatch):
    mail_job = replace(jobs.DELIVER_MAIL_JOB, interval_seconds=0.2)
    monkeypatch.setattr(background, "WORKER_JOBS", [mail_job])
    monkeypatch.setattr(background, "RECONNECT_DELAY_SECONDS", 0.1)
    monkeypatch.setattr(jobs, "RETRY_DELAY", timedelta(seconds=2))
    adapters = replace(adapters, mail=SmtpMailSender(settings))
    processes = (background.run_worker, background.run_scheduler)
    tasks = [asyncio.create_task(run(settings, adapters)) for run in processes]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


@pytest.mark.parametrize(
    ("service", "start_outage", "failure_message"),
    [
        ("smtp", TcpProxy.stop, "is postponed"),
        ("redis", TcpProxy.stop, "Could not enqueue"),
        ("redis", TcpProxy.pause, "Could not enqueue"),
    ],
)
async def test_reading_and_sign_in_work_and_mail_is_sent_later(
    client, proxies, handler, caplog, service, start_outage, failure_message
):
    start_outage(proxies[service])

    assert (await register(client)).status_code == 201
    assert (await sign_in(client)).status_code == 200
    assert (await client.get("/products")).status_code == 200
    await wait_until(lambda: failure_message in caplog.text)
    assert handler.recipients == []

    await proxies[service].restart()
    await wait_until(lambda: handler.recipients)
    assert handler.recipients == [EMAIL]
