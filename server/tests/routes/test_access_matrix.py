"""The status that each kind of caller gets for a valid request to each route."""

import pytest

from tests.routes.examples import ROUTES, build_example

# `manager` is a midwife who manages the facility; `other_midwife` manages another facility.
MIDWIVES = ["midwife", "manager"]
MANAGERS = ["manager", "admin"]
OTHER_MIDWIFE = ["other_midwife"]
OBSTETRICIANS = ["claimant", "other_obstetrician"]
OUTSIDERS = ["other_midwife", "other_obstetrician"]
SIGNED_OUT = ["anonymous", "removed_member"]
ANY_MIDWIFE = MIDWIVES + OTHER_MIDWIFE
ANY_MANAGER = MANAGERS + OTHER_MIDWIFE
ANY_MEMBER = [*ANY_MIDWIFE, "admin"]
SIGNED_IN = ANY_MEMBER + OBSTETRICIANS
EVERYONE = SIGNED_IN + SIGNED_OUT
PARTICIPANTS = [*MIDWIVES, "claimant"]

# The statuses of the callers that a row does not list.
DEFAULT_STATUSES = dict.fromkeys(SIGNED_OUT, 401) | dict.fromkeys(SIGNED_IN, 403)
FACILITY_RECORD = {200: MIDWIVES, 404: OTHER_MIDWIFE}
# The 422 is the field error `not_found` on the parent's id.
NEW_CHILD_RECORD = {201: MIDWIVES, 422: OTHER_MIDWIFE}
CLAIMED_CONSULTATION = {200: ["claimant"], 404: ["other_obstetrician"]}

ACCESS_MATRIX = {
    "GET /health": {204: EVERYONE},
    "GET /ready": {204: EVERYONE},
    "POST /auth/register": {202: EVERYONE},
    "POST /auth/code": {202: EVERYONE},
    "POST /auth/verify": {200: EVERYONE},
    "POST /auth/login": {200: EVERYONE},
    "POST /auth/refresh": {200: EVERYONE},
    "POST /auth/logout": {204: EVERYONE},
    "POST /auth/password-reset": {202: EVERYONE},
    "POST /auth/password-reset/confirm": {200: EVERYONE},
    "GET /me": {200: SIGNED_IN},
    "PATCH /me": {200: SIGNED_IN},
    "POST /me/password": {200: SIGNED_IN},
    "GET /facility": {200: ANY_MEMBER},
    "PUT /facility": {200: ANY_MANAGER},
    "GET /facility/members": {200: ANY_MEMBER},
    "DELETE /facility/members/{member_id}": {200: MANAGERS, 404: OTHER_MIDWIFE},
    "GET /invitations": {200: ANY_MANAGER},
    "POST /invitations": {201: ANY_MANAGER},
    "DELETE /invitations/{invitation_id}": {204: MANAGERS, 404: OTHER_MIDWIFE},
    "POST /invitations/accept": {200: OTHER_MIDWIFE, 422: MIDWIVES},
    "POST /sync": {200: ANY_MIDWIFE},
    "GET /sync": {200: ANY_MIDWIFE},
    "POST /patients/search": {200: ANY_MEMBER},
    "POST /patients": {201: ANY_MIDWIFE},
    "GET /patients/{patient_id}": FACILITY_RECORD,
    "PATCH /patients/{patient_id}": FACILITY_RECORD,
    "PUT /patients/{patient_id}/owner": {200: MANAGERS, 404: OTHER_MIDWIFE},
    "GET /patients/{patient_id}/pregnancies": FACILITY_RECORD,
    "POST /pregnancies": NEW_CHILD_RECORD,
    "GET /pregnancies/{pregnancy_id}": FACILITY_RECORD,
    "PATCH /pregnancies/{pregnancy_id}": FACILITY_RECORD,
    "GET /pregnancies/{pregnancy_id}/sessions": FACILITY_RECORD,
    "POST /sessions": NEW_CHILD_RECORD,
    "GET /sessions/{session_id}": FACILITY_RECORD,
    "PATCH /sessions/{session_id}": FACILITY_RECORD,
    "GET /risk-factors": {200: SIGNED_IN},
    "GET /pregnancies/{pregnancy_id}/risks": FACILITY_RECORD,
    "GET /pregnancies/{pregnancy_id}/manual-risks": FACILITY_RECORD,
    "POST /manual-risks": NEW_CHILD_RECORD,
    "PATCH /manual-risks/{manual_risk_id}": FACILITY_RECORD,
    "GET /pregnancies/{pregnancy_id}/visits": FACILITY_RECORD,
    "POST /visits": NEW_CHILD_RECORD,
    "GET /visits/{visit_id}": FACILITY_RECORD,
    "PATCH /visits/{visit_id}": FACILITY_RECORD,
    "DELETE /visits/{visit_id}": {204: MIDWIVES, 404: OTHER_MIDWIFE},
    "GET /pregnancies/{pregnancy_id}/referrals": FACILITY_RECORD,
    "POST /referrals": NEW_CHILD_RECORD,
    "PATCH /referrals/{referral_id}": FACILITY_RECORD,
    "POST /ctg": {201: ANY_MIDWIFE},
    "GET /ctg": {200: ANY_MIDWIFE},
    "GET /ctg/{ctg_id}": {200: PARTICIPANTS, 404: OUTSIDERS},
    "PATCH /ctg/{ctg_id}": FACILITY_RECORD,
    "POST /consultations": {201: MIDWIVES, 404: OTHER_MIDWIFE},
    "GET /consultations": {200: ANY_MIDWIFE + OBSTETRICIANS},
    "GET /consultations/queue": {200: OBSTETRICIANS},
    "GET /consultations/{consultation_id}": {200: PARTICIPANTS, 404: OUTSIDERS},
    "POST /consultations/{consultation_id}/messages": {201: PARTICIPANTS, 404: OUTSIDERS},
    "POST /consultations/{consultation_id}/read": {204: PARTICIPANTS, 404: OUTSIDERS},
    "POST /consultations/{consultation_id}/claim": {200: ["claimant"], 409: ["other_obstetrician"]},
    "POST /consultations/{consultation_id}/release": {
        204: ["claimant"],
        404: ["other_obstetrician"],
    },
    "POST /consultations/{consultation_id}/answer": CLAIMED_CONSULTATION,
    "POST /consultations/{consultation_id}/close": CLAIMED_CONSULTATION,
    "POST /consultations/{consultation_id}/withdraw": FACILITY_RECORD,
}


def test_matrix_has_every_route_of_the_openapi_file():
    assert set(ACCESS_MATRIX) == set(ROUTES)


@pytest.mark.parametrize("route", ACCESS_MATRIX)
async def test_each_caller_gets_the_status_in_the_matrix(scenario, route):
    request = build_example(route, scenario)
    listed = {name: status for status, names in ACCESS_MATRIX[route].items() for name in names}

    statuses = {
        name: (await request.send_request(caller)).status_code
        for name, caller in scenario.callers.items()
    }

    assert statuses == DEFAULT_STATUSES | listed


@pytest.mark.parametrize("caller_name", OUTSIDERS)
async def test_no_response_to_an_outsider_holds_data_of_the_facility(scenario, caller_name):
    leaking_routes = []

    for route in ROUTES:
        response = await build_example(route, scenario).send_request(scenario.callers[caller_name])
        if any(value in response.text for value in scenario.private_values):
            leaking_routes.append(route)

    # Accepting the invitation makes her a member.
    assert set(leaking_routes) <= {"POST /invitations/accept"}
