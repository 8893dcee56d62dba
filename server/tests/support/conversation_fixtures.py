"""A grower, her region's representative, and their sockets on a listening server."""

import asyncio
import socket

import pytest
import uvicorn

from terrafolia.accounts.models import Role
from terrafolia.accounts.tokens import issue_session_token
from tests.support.conversation_factories import RecordingSocket, wait_until
from tests.support.factories import build_region, build_user
from tests.support.media_factories import build_photo


@pytest.fixture
async def representative(insert_rows):
    account = build_user(name="Rui Carvalho", role=Role.REP, job_title="Agronomist")
    await insert_rows(account, build_region(rep_id=account.id))
    return account


@pytest.fixture
async def grower(insert_rows, representative):
    return await insert_rows(build_user(region_id="pt-alentejo"))


@pytest.fixture(params=["grower", "representative", "editor"])
async def outsider(request, insert_rows, representative):
    """Each kind of account that is no party to the grower's conversation."""
    role = {"grower": Role.USER, "representative": Role.REP, "editor": Role.EDITOR}[request.param]
    return await insert_rows(build_user(role=role, region_id="pt-alentejo"))


@pytest.fixture
async def server_url(app):
    """The application, listening on a free loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def connect_socket(settings, server_url):
    sockets = []

    async def connect(user, url=server_url):
        sockets.append(RecordingSocket())
        await sockets[-1].connect(url, issue_session_token(settings, user))
        return sockets[-1]

    yield connect
    for recording_socket in sockets:
        await recording_socket.client.disconnect()


@pytest.fixture
async def grower_socket(connect_socket, grower):
    return await connect_socket(grower)


@pytest.fixture
async def representative_socket(connect_socket, representative):
    return await connect_socket(representative)


@pytest.fixture
async def conversation_id(grower_socket):
    """A conversation that holds one message from the grower."""
    return (await grower_socket.send_message(text="First"))["conversationId"]


@pytest.fixture
def fetch_json(client, build_auth_headers):
    async def fetch(user, path, **params):
        response = await client.get(path, params=params, headers=build_auth_headers(user))
        assert response.status_code == 200, response.text
        return response.json()

    return fetch


@pytest.fixture
def fetch_texts(fetch_json):
    async def fetch(user, conversation_id):
        page = await fetch_json(user, f"/conversations/{conversation_id}/messages", limit=100)
        return [message["text"] for message in page["items"]]

    return fetch


@pytest.fixture
def upload_file(client, build_auth_headers):
    async def upload(user, content, file_name="leaf.jpg"):
        files = {"file": (file_name, content)}
        return await client.post("/media", files=files, headers=build_auth_headers(user))

    return upload


@pytest.fixture
def upload_photo(upload_file):
    async def upload(user):
        return (await upload_file(user, build_photo())).json()

    return upload


@pytest.fixture
async def photo_message(upload_photo, grower, grower_socket):
    return await grower_socket.send_message(mediaIds=[(await upload_photo(grower))["id"]])
