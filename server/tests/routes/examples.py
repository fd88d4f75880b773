"""A valid request to each route of the scenario. A route is a string such as "GET /me"."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote

from tests.support import ctg, records
from tests.support.accounts import PASSWORD
from tests.support.auth_flows import PROFILE

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method in operations
]
UNUSED_ID = "0f8fad5b-d9cb-469f-a165-70867728950e"
UNUSED_EMAIL = "unused@example.com"
UNUSED_PHONE = "0813-0000-0000"
NEW_PATIENT = records.build_patient(name="Dewi", phone=UNUSED_PHONE, address="Jalan Mawar 7")


@dataclass(frozen=True)
class ApiRequest:
    route: str
    path_parameters: dict
    query: dict
    body: object

    async def send_request(self, caller):
        method, path = self.route.split()
        if self.route == "POST /ctg" and isinstance(self.body, dict):
            return await send_form(caller, self.body)
        url = path.format(**self.path_parameters)
        return await caller.send_request(method, url, self.body, **self.query)


async def send_form(caller, body):
    """`body["file"]` becomes the JSON file, and each other item a form field."""
    form = {
        quote(name, errors="replace"): str(value).encode(errors="surrogatepass")
        for name, value in body.items()
        if name != "file"
    }
    return await ctg.send_upload(caller, json.dumps(body.get("file")).encode(), **form)


def build_change(field, value, previous=None):
    return {"changes": [{"field": field, "previous": previous, "value": value}], "reason": "Ralat"}


def build_account_bodies(credentials):
    new_password = {"newPassword": "bulan sabit"}
    return {
        "POST /auth/register": PROFILE | {"email": UNUSED_EMAIL, "password": PASSWORD},
        "POST /auth/code": {"phone": UNUSED_PHONE},
        "POST /auth/verify": credentials["registration"],
        "POST /auth/login": credentials["login"],
        "POST /auth/refresh": credentials["refresh"],
        "POST /auth/logout": credentials["refresh"],
        "POST /auth/password-reset": {"email": UNUSED_EMAIL},
        "POST /auth/password-reset/confirm": credentials["password_reset"] | new_password,
        "PATCH /me": {"name": "Ratna", "strNumber": "AB1234567"},
        "POST /me/password": {"currentPassword": PASSWORD} | new_password,
        "PUT /facility": {"name": "PMB Mawar", "type": "pmb", "timeZone": "Asia/Makassar"},
        "POST /invitations": {"role": "midwife", "phone": UNUSED_PHONE},
        "POST /invitations/accept": credentials["invitation"],
    }


def build_record_bodies(ids):
    pregnancy_id = ids["pregnancy_id"]
    operation = records.build_create("patient", NEW_PATIENT)
    return {
        "POST /sync": {"formatVersion": 1, "operations": [operation]},
        "POST /patients/search": {"query": "siti"},
        "POST /patients": NEW_PATIENT,
        "PATCH /patients/{patient_id}": build_change("husbandName", "Budi"),
        "PUT /patients/{patient_id}/owner": {"ownerId": ids["member_id"]},
        "POST /pregnancies": records.build_pregnancy(ids["new_patient_id"]),
        "PATCH /pregnancies/{pregnancy_id}": build_change("outcome", records.build_outcome()),
        "POST /sessions": records.build_inc(
            pregnancy_id, observations=[records.build_observation(drugsGiven="Oksitosin")]
        ),
        "PATCH /sessions/{session_id}": build_change("fields.dangerSigns", ["bleeding"]),
        "POST /manual-risks": records.build_manual_risk(pregnancy_id),
        "PATCH /manual-risks/{manual_risk_id}": build_change("active", False, previous=True),
        "POST /visits": records.build_visit(pregnancy_id),
        "PATCH /visits/{visit_id}": build_change("sessionId", ids["session_id"]),
        "POST /referrals": records.build_referral(pregnancy_id),
        "PATCH /referrals/{referral_id}": build_change("returnedAt", records.SAVED_AT),
    }


def build_consultation_bodies(ids):
    link = {"pregnancyId": ids["pregnancy_id"]}
    question = {"id": UNUSED_ID, "ctgId": ids["unsent_ctg_id"], "question": "Perlu dirujuk?"}
    file = {"samples": ctg.build_samples([140, 141])}
    return {
        "POST /ctg": {"deviceSerial": "CTG-0002", "startedAt": ctg.STARTED_AT, "file": file},
        "PATCH /ctg/{ctg_id}": link,
        "POST /consultations": question | link,
        "POST /consultations/{consultation_id}/messages": {"id": UNUSED_ID, "text": "Baik, Dok."},
        "POST /consultations/{consultation_id}/read": {"sequenceNumber": 0},
        "POST /consultations/{consultation_id}/answer": ctg.ANSWER,
    }


def build_example(route, scenario):
    ids = scenario.ids
    # These routes need a resource in another status.
    id_overrides = {
        "PATCH /ctg/{ctg_id}": {"ctg_id": ids["unsent_ctg_id"]},
        "POST /consultations/{consultation_id}/close": {
            "consultation_id": ids["answered_consultation_id"]
        },
    }
    queries = {"DELETE /facility/members/{member_id}": {"successorId": ids["manager_id"]}}
    bodies = (
        build_account_bodies(scenario.credentials)
        | build_record_bodies(ids)
        | build_consultation_bodies(ids)
    )
    path_parameters = ids | id_overrides.get(route, {})
    return ApiRequest(route, path_parameters, queries.get(route, {}), bodies.get(route))
