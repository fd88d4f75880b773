from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query

from purnama.auth.dependencies import CurrentClinician, CurrentMidwife
from purnama.ctg import queries
from purnama.ctg.intake import store_upload
from purnama.ctg.linking import link_ctg, unlink_ctg
from purnama.ctg.schemas import CtgDetail, CtgFilter, CtgLink, CtgListItem, CtgUpload
from purnama.database import Database

router = APIRouter(prefix="/ctg", tags=["ctg"])


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_ctg(
    upload: Annotated[CtgUpload, File()], midwife: CurrentMidwife, db: Database
) -> CtgListItem:
    return CtgListItem.model_validate(await store_upload(db, midwife, upload))


@router.get("")
async def list_ctgs(
    filters: Annotated[CtgFilter, Query()], midwife: CurrentMidwife, db: Database
) -> list[CtgListItem]:
    ctgs = await queries.list_ctgs(db, midwife, filters)
    return [CtgListItem.model_validate(ctg) for ctg in ctgs]


@router.get("/{ctg_id}")
async def get_ctg(ctg_id: UUID, user: CurrentClinician, db: Database) -> CtgDetail:
    return CtgDetail.model_validate(await queries.read_ctg(db, user, ctg_id))


@router.patch("/{ctg_id}")
async def update_ctg_link(
    ctg_id: UUID, body: CtgLink, midwife: CurrentMidwife, db: Database
) -> CtgListItem:
    ctg = await queries.lock_ctg(db, midwife, ctg_id)
    if body.pregnancy_id:
        await link_ctg(db, midwife, ctg, body.pregnancy_id)
    else:
        await unlink_ctg(db, midwife, ctg)
    return CtgListItem.model_validate(ctg)
