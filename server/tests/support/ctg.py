"""Builders and API calls for CTG sessions and consultations. `api` is a `SyncClient`."""

import json

from sqlalchemy import select

from purnama.audit.models import AuditEvent
from tests.support.records import create_id

STARTED_AT = "2027-01-09T02:00:00.000Z"
ANSWER = {"conclusion": "suspicious", "advice": "Miring kiri dan rujuk hari ini."}


def build_samples(fhr):
    return [{"t": second, "fhr": bpm, "toco": 10} for second, bpm in enumerate(fhr)]


def encode_samples(samples):
    return json.dumps({"samples": samples}).encode()


async def send_upload(api, content, /, **form):
    return await api.client.post(
        "/ctg",
        headers=api.headers,
        data={"deviceSerial": "CTG-0001", "startedAt": STARTED_AT} | form,
        files={"file": ("trace.json", content)},
    )


async def upload_ctg(api, fhr=(140,) * 600, **form):
    response = await send_upload(api, encode_samples(build_samples(fhr)), **form)
    return response.raise_for_status().json()


async def fetch_json(api, path, **params):
    return (await api.send_request("GET", path, **params)).raise_for_status().json()


async def list_ids(api, path, **params):
    return [item["id"] for item in await fetch_json(api, path, **params)]


async def send_link(api, ctg_id, pregnancy_id):
    return await api.send_request("PATCH", f"/ctg/{ctg_id}", {"pregnancyId": pregnancy_id})


async def upload_linked_ctg(api, pregnancy, **form):
    ctg = await upload_ctg(api, **form)
    return (await send_link(api, ctg["id"], pregnancy["id"])).raise_for_status().json()


async def send_consultation_request(api, ctg, **overrides):
    body = {
        "id": create_id(),
        "ctgId": ctg["id"],
        "pregnancyId": ctg["pregnancyId"],
        "question": "Bu Siti ada deselerasi, Dok.",
    }
    return await api.send_request("POST", "/consultations", body | overrides)


async def create_consultation(api, pregnancy, **form):
    ctg = await upload_linked_ctg(api, pregnancy, deviceSerial=create_id(), **form)
    return (await send_consultation_request(api, ctg)).raise_for_status().json()


async def fetch_consultation(api, consultation):
    return await fetch_json(api, f"/consultations/{consultation['id']}")


async def send_action(api, consultation, action, body=None):
    return await api.send_request("POST", f"/consultations/{consultation['id']}/{action}", body)


async def send_message(api, consultation, text="Ketuban sudah pecah?", message_id=None):
    body = {"id": message_id or create_id(), "text": text}
    return await send_action(api, consultation, "messages", body)


async def list_audit_actions(session_factory, api, resource_id):
    query = select(AuditEvent.action).filter_by(user_id=api.user.id, resource_id=resource_id)
    async with session_factory() as db:
        return list(await db.scalars(query.order_by(AuditEvent.id)))
