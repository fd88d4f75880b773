import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, select, update

from purnama.audit.models import AuditEvent
from purnama.facilities.models import Facility
from purnama.records.context import begin_write
from purnama.records.ctg_conclusions import save_ctg_conclusion
from purnama.records.models import Record
from purnama.records.schemas import CtgConclusionContent
from purnama.records.service import create_record
from purnama.sync.epoch import rotate_epoch
from purnama.sync.models import AppliedOperation
from tests.support.locks import wait_until_blocked_or_done
from tests.support.records import NOW, build_create, build_patient


async def restore_backup(session_factory, lost_record):
    """Return the facility to its state before the create of `lost_record`, its last write."""
    record_id = UUID(lost_record["id"])
    async with session_factory.begin() as db:
        record = await db.get_one(Record, record_id)
        await db.execute(delete(AppliedOperation).filter_by(record_id=record_id))
        await db.delete(record)
        statement = update(Facility).filter_by(id=record.facility_id)
        await db.execute(statement.values(last_revision=record.revision - 1))


async def test_cursor_returns_only_later_changes(phone, patient, pregnancy):
    page = await phone.download_page()
    updated = await phone.update_record(patient, {"bloodType": "A"})

    next_page = await phone.download_page(page["cursor"])

    assert (next_page["records"], next_page["isReset"]) == ([updated], False)


async def test_pages_count_the_remaining_records(phone, monkeypatch):
    monkeypatch.setattr("purnama.sync.download.PAGE_SIZE", 2)
    patients = [await phone.create_record("patient", build_patient()) for _ in range(4)]

    first = await phone.download_page()
    second = await phone.download_page(first["cursor"])

    assert first["records"] + second["records"] == patients
    assert (first["hasMore"], first["remainingCount"]) == (True, 2)
    assert (second["hasMore"], second["remainingCount"]) == (False, 0)


async def test_pull_between_two_open_writers_misses_neither_row(phone, session_factory):
    async with session_factory.begin() as db:
        context = await begin_write(db, phone.user, phone.user.facility_id)
        await create_record(context, "patient", uuid4(), build_patient(name="Ani"))
        second_write = asyncio.create_task(phone.send_create("patient", build_patient(name="Bela")))
        await wait_until_blocked_or_done(session_factory, second_write)
        first_page = await phone.download_page()
    await second_write

    second_page = await phone.download_page(first_page["cursor"])

    records = first_page["records"] + second_page["records"]
    assert [record["name"] for record in records] == ["Ani", "Bela"]


async def test_cursor_of_another_epoch_restarts_the_download(phone, patient, session_factory):
    cursor = (await phone.download_page())["cursor"]
    async with session_factory.begin() as db:
        await rotate_epoch(db)

    page = await phone.download_page(cursor)

    assert (page["isReset"], page["records"]) == (True, [patient])


async def test_cursor_ahead_of_a_restored_backup_is_reset(phone, patient, session_factory):
    cursor = (await phone.download_page())["cursor"]

    await restore_backup(session_factory, patient)

    assert (await phone.download_page(cursor))["isReset"]


async def test_replay_after_a_restored_backup_stores_each_record_once(phone, session_factory):
    operations = [build_create("patient", build_patient()) for _ in range(2)]
    patients = [result["record"] for result in await phone.upload_batch(*operations)]
    await restore_backup(session_factory, patients[1])

    await phone.upload_batch(*operations)

    assert await phone.download_records("patient") == patients


async def test_writes_and_downloads_are_audited_but_not_empty_polls(
    phone, patient, session_factory
):
    page = await phone.download_page()
    await phone.download_page(page["cursor"])

    async with session_factory() as db:
        query = select(AuditEvent.action).filter_by(user_id=phone.user.id).order_by(AuditEvent.id)
        assert list(await db.scalars(query)) == ["patient.create", "sync.download"]


@pytest.mark.parametrize("withdrawal_states", [[False], [False, True]])
async def test_consultation_downloads_as_one_conclusion_record(
    phone, pregnancy, create_user, session_factory, withdrawal_states
):
    obstetrician = await create_user(role="obstetrician")
    ids = {"pregnancy_id": pregnancy["id"], "consultation_id": uuid4(), "ctg_id": uuid4()}
    answer = {"conclusion": "suspicious", "obstetrician_name": "dr. Rina", "answered_at": NOW}

    for is_withdrawn in withdrawal_states:
        content = CtgConclusionContent(**ids, **answer, recorded_at=NOW, is_withdrawn=is_withdrawn)
        async with session_factory.begin() as db:
            await save_ctg_conclusion(db, obstetrician, phone.user.facility_id, content)

    [record] = await phone.download_records("ctgConclusion")
    assert record["isWithdrawn"] == withdrawal_states[-1]
