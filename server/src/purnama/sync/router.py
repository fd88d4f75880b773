from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from purnama.auth.dependencies import CurrentMidwife
from purnama.database import Database
from purnama.records.context import begin_write
from purnama.schemas import format_instant
from purnama.sync.download import load_page
from purnama.sync.schemas import DownloadResponse, UploadRequest, UploadResponse
from purnama.sync.upload import apply_operations

router = APIRouter(tags=["sync"])


def build_response(json_body: str | bytes) -> Response:
    """Skip response validation: the content of each record was validated when it was written."""
    return Response(json_body, media_type="application/json")


@router.post("/sync", response_model=UploadResponse)
async def upload_operations(body: UploadRequest, user: CurrentMidwife, db: Database) -> Response:
    context = await begin_write(db, user, user.facility_id)
    results = await apply_operations(context, body.operations)
    return build_response(to_json({"results": results, "serverTime": format_instant(context.now)}))


@router.get("/sync", response_model=DownloadResponse)
async def download_records(
    user: CurrentMidwife, db: Database, cursor: Annotated[str, Query(max_length=100)] = ""
) -> Response:
    return build_response(await load_page(db, user, cursor))
