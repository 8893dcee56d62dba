import socket

import pytest

from terrafolia.mail.jobs import deliver_pending_mail
from tests.support.account_factories import EMAIL, register, sign_in


@pytest.fixture
def settings(settings):
    """Point Redis at a port that is reserved but refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        yield settings.model_copy(update={"redis_url": redis_url})


async def test_sign_in_works(client, user):
    assert (await sign_in(client)).status_code == 200


async def test_welcome_mail_is_kept_for_the_next_run(client, runtime):
    await register(client)

    await deliver_pending_mail(runtime)

    assert [mail.recipient for mail in runtime.adapters.mail.sent_mails] == [EMAIL]
