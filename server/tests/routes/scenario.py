"""One facility with a resource of every type, and a caller of every kind."""

from dataclasses import dataclass

from purnama.auth.hashing import hash_secret
from tests.support import ctg, records
from tests.support.accounts import PASSWORD, build_user_headers, create_email, insert_user
from tests.support.auth_flows import AuthFlows
from tests.support.messages import Inbox
from tests.support.sync_client import SyncClient


@dataclass(frozen=True)
class Scenario:
    callers: dict[str, SyncClient]
    # Keyed by the name of the path parameter, where there is one.
    ids: dict[str, str]
    # The valid request bodies that hold a code or a token.
    credentials: dict[str, dict]
    # Text that no caller outside the facility may receive without a claim.
    private_values: list[str]


async def create_callers(app, client):
    password_hash = hash_secret(PASSWORD, app.state.settings)

    async def create_caller(**columns):
        user = await insert_user(app.state.session_factory, password_hash=password_hash, **columns)
        return SyncClient(client, user, build_user_headers(app.state.settings, user))

    manager = await create_caller(can_manage_facility=True)
    facility_id = manager.user.facility_id
    removed_member = await create_caller(facility_id=facility_id, can_manage_facility=True)
    path = f"/facility/members/{removed_member.user.id}"
    await manager.send_request("DELETE", path, successorId=str(manager.user.id))
    return {
        "anonymous": SyncClient(client, None, {}),
        "removed_member": removed_member,
        "other_midwife": await create_caller(can_manage_facility=True),
        "midwife": await create_caller(facility_id=facility_id),
        "manager": manager,
        "admin": await create_caller(role="admin", facility_id=facility_id),
        "claimant": await create_caller(role="obstetrician"),
        "other_obstetrician": await create_caller(role="obstetrician"),
    }


async def create_pregnancy_records(owner, pregnancy_id):
    async def create_record(record_type, build_content):
        return (await owner.create_record(record_type, build_content(pregnancy_id)))["id"]

    return {
        "session_id": await create_record("session", records.build_anc),
        "manual_risk_id": await create_record("manualRisk", records.build_manual_risk),
        "visit_id": await create_record("visit", records.build_visit),
        "referral_id": await create_record("referral", records.build_referral),
    }


async def create_consultations(owner, claimant, pregnancy):
    claimed = await ctg.create_consultation(owner, pregnancy)
    await ctg.send_action(claimant, claimed, "claim")
    answered = await ctg.create_consultation(owner, pregnancy)
    await ctg.send_action(claimant, answered, "claim")
    await ctg.send_action(claimant, answered, "answer", ctg.ANSWER)
    return {
        "consultation_id": claimed["id"],
        "ctg_id": claimed["ctgId"],
        "answered_consultation_id": answered["id"],
        "unsent_ctg_id": (await ctg.upload_linked_ctg(owner, pregnancy))["id"],
    }


async def create_credentials(auth, email):
    """`email` is an account whose latest message is an invitation."""

    async def read_verification(response, destination):
        code = await auth.inbox.read_code(destination)
        return {"verificationId": response.json()["verificationId"], "code": code}

    invitation_code = await auth.inbox.read_code(email)
    new_email = create_email()
    registration = await auth.start_registration(email=new_email)
    password_reset = await auth.client.post("/auth/password-reset", json={"email": email})
    return {
        "invitation": {"invitationCode": invitation_code},
        "registration": await read_verification(registration, new_email),
        "password_reset": await read_verification(password_reset, email),
        "login": {"email": email, "password": PASSWORD},
        "refresh": {"refreshToken": (await auth.sign_in(email)).json()["refreshToken"]},
    }


async def create_scenario(app, client):
    callers = await create_callers(app, client)
    manager, invitee = callers["manager"], callers["other_midwife"].user
    patient = await manager.create_record("patient", records.build_patient())
    pregnancy = await manager.create_record("pregnancy", records.build_pregnancy(patient["id"]))
    new_patient = await manager.create_record("patient", records.build_patient())
    invitation = await manager.send_request(
        "POST", "/invitations", {"role": "midwife", "email": invitee.email}
    )
    ids = {
        "patient_id": patient["id"],
        "pregnancy_id": pregnancy["id"],
        "new_patient_id": new_patient["id"],
        "manager_id": str(manager.user.id),
        "member_id": str(callers["midwife"].user.id),
        "invitation_id": invitation.json()["id"],
        **await create_pregnancy_records(manager, pregnancy["id"]),
        **await create_consultations(manager, callers["claimant"], pregnancy),
    }
    auth = AuthFlows(client, Inbox(app.state.settings))
    private_values = [*ids.values(), str(manager.user.facility_id), patient["name"], patient["nik"]]
    return Scenario(callers, ids, await create_credentials(auth, invitee.email), private_values)
