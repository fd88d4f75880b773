from tests.support.records import build_anc, build_manual_risk, build_outcome, build_pregnancy


async def fetch_risks(phone, pregnancy):
    response = await phone.send_request("GET", f"/pregnancies/{pregnancy['id']}/risks")
    return response.json()["risks"]


async def test_catalogue_has_48_factors_of_which_13_are_auto(phone):
    factors = (await phone.send_request("GET", "/risk-factors")).json()["factors"]

    assert (len(factors), sum(factor["auto"] for factor in factors)) == (48, 13)


async def test_risks_name_their_source_trigger_and_time(phone, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"], bpSys=150, bpDia=95))
    manual_risk = await phone.create_record("manualRisk", build_manual_risk(pregnancy["id"]))

    assert [tuple(risk.values()) for risk in await fetch_risks(phone, pregnancy)] == [
        ("hypertension", "auto", "150/95", session["date"]),
        ("breech_presentation", "manual", None, manual_risk["detectedAt"]),
    ]


async def test_second_pregnancy_has_the_interval_risk_without_the_earlier_hb(phone, patient):
    content = build_pregnancy(patient["id"], lmp="2025-04-10", registeredOn="2025-06-01")
    first = await phone.create_record("pregnancy", content)
    await phone.create_record("session", build_anc(first["id"], "2025-12-01T02:00:00Z", hbGdl=9))
    closure = {"outcome": build_outcome("2026-01-15"), "closedOn": "2026-03-01"}
    await phone.update_record(first, closure)
    content = build_pregnancy(patient["id"], lmp="2026-11-01", lastBirthDate="2026-01-15")

    second = await phone.create_record("pregnancy", content)

    assert [risk["code"] for risk in await fetch_risks(phone, second)] == ["short_birth_interval"]
