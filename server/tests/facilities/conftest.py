import pytest

from tests.support.records import build_create, build_patient


@pytest.fixture
def add_patient(client, build_headers):
    async def upload_patient(owner):
        body = {"formatVersion": 1, "operations": [build_create("patient", build_patient())]}
        await client.post("/sync", json=body, headers=build_headers(owner))

    return upload_patient
