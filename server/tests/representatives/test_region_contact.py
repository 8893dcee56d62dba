import pytest

from tests.support.conversation_factories import execute_sql


async def test_anyone_sees_only_the_public_fields(client, representative):
    response = await client.get("/representative", params={"regionId": "pt-alentejo"})

    assert response.json() == {
        "regionId": "pt-alentejo",
        "regionName": {"en": "Alentejo"},
        "representative": {
            "id": str(representative.id),
            "name": "Rui Carvalho",
            "jobTitle": "Agronomist",
            "photoUrl": None,
        },
    }


async def test_demoted_account_is_not_shown(client, runtime, representative):
    await execute_sql(runtime, "UPDATE region SET rep_id = NULL")
    await execute_sql(runtime, "UPDATE user_account SET role = 'user'")

    response = await client.get("/representative", params={"regionId": "pt-alentejo"})

    assert response.json()["representative"] is None


@pytest.mark.parametrize("params", [{}, {"regionId": "deleted-region"}])
async def test_missing_region_has_no_representative(client, representative, params):
    response = await client.get("/representative", params=params)

    assert response.json() == {"regionId": None, "regionName": None, "representative": None}
