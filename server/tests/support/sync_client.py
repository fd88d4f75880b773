import json

import pytest

from purnama.sync.schemas import DownloadResponse, UploadResponse
from tests.support.records import NOW, build_create, build_patient, build_pregnancy, build_update


class SyncClient:
    """One user's API client. It checks each sync response against the published schema."""

    def __init__(self, client, user, headers):
        self.client = client
        self.user = user
        self.headers = headers

    async def send_request(self, method, path, body=None, /, **params):
        # json.dumps escapes a lone surrogate, as JSON.stringify does.
        content = body if isinstance(body, bytes | None) else json.dumps(body)
        headers = self.headers | {"Content-Type": "application/json"}
        return await self.client.request(
            method, path, content=content, params=params, headers=headers
        )

    async def upload_batch(self, *operations):
        body = {"formatVersion": 1, "operations": operations}
        response = await self.send_request("POST", "/sync", body)
        UploadResponse.model_validate(response.json())
        return response.json()["results"]

    async def upload_operation(self, operation):
        return (await self.upload_batch(operation))[0]

    async def send_create(self, record_type, content, record_id=None):
        return await self.upload_operation(build_create(record_type, content, record_id))

    async def send_update(self, record, values_by_field, reason="Salah ketik"):
        return await self.upload_operation(build_update(record, values_by_field, reason))

    async def create_record(self, record_type, content):
        return get_applied_record(await self.send_create(record_type, content))

    async def update_record(self, record, values_by_field):
        return get_applied_record(await self.send_update(record, values_by_field))

    async def download_page(self, cursor=""):
        response = await self.send_request("GET", "/sync", cursor=cursor)
        DownloadResponse.model_validate(response.json())
        return response.json()

    async def download_records(self, record_type):
        page = await self.download_page()
        return [record for record in page["records"] if record["recordType"] == record_type]


def get_applied_record(result):
    assert result["status"] == "applied", result
    return result["record"]


@pytest.fixture
def create_sync_client(client, create_user, build_headers, time_machine):
    """Create a user with her client, and stop the clock at `NOW`."""
    time_machine.move_to(NOW, tick=False)

    async def build_client(**user_columns):
        user = await create_user(**user_columns)
        return SyncClient(client, user, build_headers(user))

    return build_client


@pytest.fixture
async def phone(create_sync_client):
    return await create_sync_client()


@pytest.fixture
async def second_phone(create_sync_client, phone):
    """The client of another midwife of the same facility."""
    return await create_sync_client(facility_id=phone.user.facility_id)


@pytest.fixture
async def other_midwife(create_sync_client):
    """The client of a midwife of another facility."""
    return await create_sync_client()


@pytest.fixture
async def admin(create_sync_client, phone):
    return await create_sync_client(role="admin", facility_id=phone.user.facility_id)


@pytest.fixture
async def patient(phone):
    return await phone.create_record("patient", build_patient())


@pytest.fixture
async def pregnancy(phone, patient):
    return await phone.create_record("pregnancy", build_pregnancy(patient["id"]))
