from datetime import UTC, datetime
from uuid import uuid4

import pytest

from terrafolia.accounts.models import Role
from terrafolia.visits import service
from tests.support.conversation_factories import execute_sql
from tests.support.factories import build_user

# 00:30 on 1 March in Madrid; still 28 February in Lisbon and the Azores.
NOW = datetime(2027, 2, 28, 23, 30, tzinfo=UTC)
UTC_OFFSET_MINUTES = {"Madrid": 60, "Lisbon": 0, "Azores": -60}


@pytest.fixture(autouse=True)
def freeze_time(monkeypatch):
    monkeypatch.setattr(service, "get_current_time", lambda: NOW)


@pytest.fixture
def request_visit(client, build_auth_headers, grower):
    async def request(**fields):
        body = {"preferredDate": "2027-03-01"} | fields
        return await client.post("/visit-requests", json=body, headers=build_auth_headers(grower))

    return request


@pytest.fixture
async def visit_id(request_visit):
    return (await request_visit()).json()["id"]


@pytest.fixture
def update_visit(client, build_auth_headers, visit_id):
    async def update(user, **body):
        url = f"/visit-requests/{visit_id}"
        return await client.patch(url, json=body, headers=build_auth_headers(user))

    return update


@pytest.mark.parametrize("city", UTC_OFFSET_MINUTES)
async def test_1_march_is_1_march_everywhere(request_visit, representative, fetch_json, city):
    await request_visit(utcOffsetMinutes=UTC_OFFSET_MINUTES[city])

    [visit] = await fetch_json(representative, "/visit-requests")
    assert (visit["preferredDate"], visit["status"]) == ("2027-03-01", "open")


@pytest.mark.parametrize(("city", "status"), [("Madrid", 422), ("Lisbon", 201), ("Azores", 201)])
async def test_past_is_judged_in_the_growers_time_zone(request_visit, city, status):
    offset = UTC_OFFSET_MINUTES[city]

    response = await request_visit(preferredDate="2027-02-28", utcOffsetMinutes=offset)

    assert response.status_code == status


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"preferredDate": "2027-02-27"}, "visit_date_in_past"),
        ({"preferredDate": "9999-12-31"}, "visit_date_too_far"),
        ({"preferredDate": "2027-02-30"}, "invalid_request"),
        ({"note": "a" * 2001}, "visit_note_too_long"),
    ],
)
async def test_bad_request_is_refused(request_visit, fields, code):
    assert (await request_visit(**fields)).json()["code"] == code


async def test_repeated_id_creates_one_request(request_visit, grower, fetch_json):
    visit_id = str(uuid4())

    responses = [await request_visit(id=visit_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await fetch_json(grower, "/visit-requests")) == 1


async def test_grower_sees_the_scheduled_date(update_visit, representative, grower, fetch_json):
    await update_visit(representative, status="scheduled", scheduledDate="2027-03-04")

    [visit] = await fetch_json(grower, "/visit-requests")
    assert (visit["status"], visit["scheduledDate"]) == ("scheduled", "2027-03-04")


async def test_status_change_is_emitted(update_visit, representative, visit_id, grower_socket):
    await update_visit(representative, status="done")

    events = await grower_socket.wait_for_events("visit:update")
    assert events[-1] == {"visitId": visit_id, "status": "done"}


async def test_visit_cannot_be_scheduled_in_the_past(update_visit, representative):
    response = await update_visit(representative, status="scheduled", scheduledDate="2027-02-01")

    assert response.json()["code"] == "visit_date_in_past"


@pytest.mark.parametrize(
    ("status", "expected"), [("cancelled", 200), ("scheduled", 403), ("done", 403)]
)
async def test_grower_can_only_cancel(update_visit, grower, status, expected):
    assert (await update_visit(grower, status=status)).status_code == expected


async def test_cancelled_visit_cannot_be_scheduled(update_visit, grower, representative):
    await update_visit(grower, status="cancelled")

    response = await update_visit(representative, status="scheduled")

    assert response.json()["code"] == "visit_finished"


async def test_outsider_cannot_see_or_change_a_visit(update_visit, outsider, fetch_json):
    assert await fetch_json(outsider, "/visit-requests") == []
    assert (await update_visit(outsider, status="cancelled")).status_code == 404


@pytest.mark.parametrize("method", ["GET", "POST", "PATCH"])
async def test_anonymous_caller_is_refused(client, visit_id, method):
    url = f"/visit-requests/{visit_id}" if method == "PATCH" else "/visit-requests"

    assert (await client.request(method, url)).status_code == 401


async def test_only_open_visits_move_to_a_new_representative(
    runtime, insert_rows, request_visit, update_visit, representative, fetch_json
):
    await update_visit(representative, status="scheduled")
    await request_visit()
    successor = await insert_rows(build_user(role=Role.REP))

    await execute_sql(runtime, "UPDATE region SET rep_id = :id", id=successor.id)

    for user, status in ((successor, "open"), (representative, "scheduled")):
        assert [visit["status"] for visit in await fetch_json(user, "/visit-requests")] == [status]


async def test_deleted_representatives_scheduled_visit_reopens_in_the_default_inbox(
    runtime, insert_rows, update_visit, representative, fetch_json
):
    await update_visit(representative, status="scheduled")
    default_inbox = await insert_rows(build_user(role=Role.REP, is_default_inbox=True))

    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=representative.id)

    [visit] = await fetch_json(default_inbox, "/visit-requests")
    assert (visit["status"], visit["scheduledDate"]) == ("open", None)
