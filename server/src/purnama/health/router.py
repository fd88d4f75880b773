from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from purnama.database import Database

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
async def check_readiness(db: Database) -> None:
    """Succeeds while the database answers."""
    await db.execute(select(1))
