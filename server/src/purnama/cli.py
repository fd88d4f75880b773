"""The `purnama` command."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.accounts import obstetricians
from purnama.accounts.schemas import Language
from purnama.audit.export import write_audit_log
from purnama.auth.destinations import normalize_destination
from purnama.errors import ApiError
from purnama.logs import configure_logging
from purnama.messaging.gateways import Gateways, HttpSmsGateway, SmtpMailGateway
from purnama.settings import DatabaseSettings, GatewaySettings, Settings
from purnama.startup import (
    check_database_schema,
    load_settings,
    open_command_transaction,
    upgrade_database,
)
from purnama.sync.epoch import rotate_epoch
from purnama.worker import run_worker

app = typer.Typer(
    help="Runs and administers the Purnama server. It is configured by environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def parse_destination(text: str) -> str:
    try:
        return normalize_destination(text)
    except ValidationError as error:
        raise typer.BadParameter("expected an e-mail address or a phone number") from error


Destination = Annotated[
    str, typer.Argument(callback=parse_destination, help="E-mail address or phone number.")
]


def run_in_transaction(action: Callable[[AsyncSession], Awaitable[object]]) -> None:
    settings = load_settings(DatabaseSettings)
    check_database_schema(settings.database_url)
    configure_logging()

    async def commit_action() -> None:
        async with open_command_transaction(settings) as db:
            await action(db)

    try:
        asyncio.run(commit_action())
    except ApiError as error:
        sys.exit(f"Error: {error}")


@app.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database to this version's schema."""
    upgrade_database(load_settings(DatabaseSettings))
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API."""
    settings = load_settings(Settings)
    if workers > 1 and not settings.redis_url:
        sys.exit("--workers above 1 needs REDIS_URL, through which the processes share events")
    check_database_schema(settings.database_url)
    configure_logging()
    typer.echo(f"Starting the API on {host}:{port}")
    uvicorn.run(
        "purnama.asgi:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
    )


@app.command("worker")
def start_worker() -> None:
    """Deliver SMS and e-mail, and purge expired rows."""
    settings = load_settings(Settings)
    gateway_settings = load_settings(GatewaySettings)
    check_database_schema(settings.database_url)
    configure_logging()
    gateways = Gateways(HttpSmsGateway(gateway_settings), SmtpMailGateway(gateway_settings))
    run_worker(settings, gateways)


@app.command()
def invite_obstetrician(destination: Destination, language: Language = "id") -> None:
    """Send an invitation code to an obstetrician, or invite a deactivated one back."""
    run_in_transaction(lambda db: obstetricians.invite_obstetrician(db, destination, language))
    typer.echo(f"The invitation to {destination} is queued for the worker.")


@app.command()
def deactivate_obstetrician(destination: Destination) -> None:
    """End an obstetrician's access and revoke her pending invitation."""
    run_in_transaction(lambda db: obstetricians.deactivate_obstetrician(db, destination))
    typer.echo(f"{destination} no longer has access.")


@app.command("audit-log")
def print_audit_log(
    days: Annotated[int, typer.Option(min=1, max=36500, help="Maximum age of an event.")] = 30,
    user_id: UUID | None = None,
    facility_id: UUID | None = None,
    resource_id: UUID | None = None,
) -> None:
    """Print audit events as CSV, oldest first."""
    since = datetime.now(UTC) - timedelta(days=days)
    run_in_transaction(
        lambda db: write_audit_log(
            db, sys.stdout, since, user_id=user_id, facility_id=facility_id, resource_id=resource_id
        )
    )


@app.command()
def reset_sync_epoch() -> None:
    """Make every phone replay its recent writes and download again. Run it after a restore."""
    run_in_transaction(rotate_epoch)
    typer.echo("The sync epoch is reset.")
