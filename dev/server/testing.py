"""The test entry: the real server on loopback, plus the /dev routes."""

import logging
from uuid import UUID, uuid4

import typer
import uvicorn
from fastapi import APIRouter
from sqlalchemy import Column, Integer, MetaData, Table, Text, select

from dev.server.accounts import PASSWORD, create_facility, create_user
from dev.server.environment import build_dev_settings, prepare_database
from dev.server.gateways import create_fake_gateways
from dev.server.seed import COLLEAGUE, OBSTETRICIAN, seed_demo_data
from purnama.accounts.schemas import Language, Role
from purnama.app import create_app
from purnama.auth.destinations import normalize_destination
from purnama.auth.schemas import SignInResponse
from purnama.auth.sign_ins import start_sign_in
from purnama.database import Database, create_sync_engine
from purnama.facilities.models import Facility
from purnama.logs import configure_logging
from purnama.schemas import ApiModel, Name
from purnama.worker import run_worker

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
router = APIRouter(prefix="/dev", include_in_schema=False)
# Every test client has the address 127.0.0.1.
settings = build_dev_settings(
    bcrypt_rounds=4, failed_attempts_per_address=100_000, code_requests_per_address=100_000
)
engine = create_sync_engine(settings.database_url)
delivered_messages = Table(
    "dev_delivered_messages",
    MetaData(),
    Column("id", Integer, primary_key=True),
    Column("to", Text),
    Column("text", Text),
)


class AccountOptions(ApiModel):
    role: Role = "midwife"
    name: Name = "Ayu Lestari"
    facility_id: UUID | None = None
    language: Language = "id"
    time_zone: str = "Asia/Jakarta"
    has_demo_data: bool = False


class CreatedAccount(SignInResponse):
    email: str
    password: str


def generate_email() -> str:
    return f"{uuid4().hex[:12]}@example.com"


@router.post("/accounts")
async def create_account(options: AccountOptions, db: Database) -> CreatedAccount:
    """Without `facilityId`, a midwife or an admin gets a new facility that she manages."""
    if options.role == "obstetrician":
        facility, is_manager = None, False
    elif options.facility_id:
        facility = await db.get_one(Facility, options.facility_id)
        is_manager = options.role == "admin"
    else:
        facility, is_manager = await create_facility(db, options.time_zone), True
    user = await create_user(
        db,
        facility,
        email=generate_email(),
        can_manage_facility=is_manager,
        **options.model_dump(include={"role", "name", "language"}),
    )
    if options.has_demo_data:
        colleague = await create_user(db, facility, **COLLEAGUE | {"email": generate_email()})
        obstetrician = await create_user(db, None, **OBSTETRICIAN | {"email": generate_email()})
        await seed_demo_data(db, user, colleague, obstetrician)
    sign_in = await start_sign_in(db, user, settings)
    return CreatedAccount(**dict(sign_in), email=user.email, password=PASSWORD)


@router.get("/messages")
async def list_messages(to: str, db: Database) -> list[dict[str, object]]:
    """The messages that the worker delivered to `to`, oldest first."""
    destination = normalize_destination(to)
    rows = await db.execute(select(delivered_messages).filter_by(to=destination).order_by("id"))
    return [dict(row) for row in rows.mappings()]


def store_message(destination: str, text: str) -> None:
    with engine.begin() as connection:
        connection.execute(delivered_messages.insert().values(to=destination, text=text))


@cli.command("serve")
def serve_api(port: int) -> None:
    """Create and migrate the database if necessary, then serve the API."""
    prepare_database(settings)
    delivered_messages.create(engine, checkfirst=True)
    app = create_app(settings)
    app.include_router(router)
    uvicorn.run(app, host="127.0.0.1", port=port, log_config=None, timeout_keep_alive=75)


@cli.command("worker")
def start_worker() -> None:
    run_worker(settings, create_fake_gateways(store_message))


if __name__ == "__main__":
    configure_logging(logging.WARNING)
    cli()
