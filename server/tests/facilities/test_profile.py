from tests.support.auth_flows import get_error, get_field_codes

DETAILS = {
    "name": "Klinik Bunda",
    "type": "clinic",
    "district": "Gowa",
    "timeZone": "Asia/Makassar",
}


async def test_profile_update_changes_only_the_given_fields(client, build_headers, member):
    await client.patch("/me", json={"language": "en"}, headers=build_headers(member))

    user = (await client.get("/me", headers=build_headers(member))).json()["user"]
    assert (user["language"], user["name"]) == ("en", "Ratna")


async def test_profile_update_cannot_grant_management(client, build_headers, member):
    body = {"canManageFacility": True}

    response = await client.patch("/me", json=body, headers=build_headers(member))

    assert get_field_codes(response) == {"canManageFacility": "extra_forbidden"}


async def test_obstetrician_has_no_facility_or_members(client, build_headers, create_user):
    headers = build_headers(await create_user("obstetrician"))

    account = (await client.get("/me", headers=headers)).json()

    assert (account["facility"], account["members"]) == (None, [])


async def test_facility_update_is_visible_to_members(client, build_headers, manager, member):
    await client.put("/facility", json=DETAILS, headers=build_headers(manager))

    response = await client.get("/facility", headers=build_headers(member))
    assert response.json() == DETAILS | {"id": str(manager.facility_id)}


async def test_facility_update_needs_a_manager(client, build_headers, member):
    response = await client.put("/facility", json=DETAILS, headers=build_headers(member))

    assert get_error(response) == (403, "forbidden")


async def test_member_list_omits_other_facilities(client, build_headers, member, create_user):
    await create_user(name="Nyoman")

    response = await client.get("/facility/members", headers=build_headers(member))

    assert [row["name"] for row in response.json()] == ["Ayu Lestari", "Ratna"]
