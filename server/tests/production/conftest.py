import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.dataset import Dataset


@pytest.fixture
async def dataset(insert_rows, grower, representative):
    dataset = Dataset(insert_rows, grower, representative)
    await dataset.insert_first_batch()
    return dataset


@pytest.fixture
async def root_client(app):
    """A client whose paths include the API prefix."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client
