"""The development entry: the real server with fake gateways and test logins."""

import asyncio

import typer
import uvicorn
from fastapi import FastAPI
from structlog.dev import ConsoleRenderer, plain_traceback

from dev.server.accounts import PASSWORD
from dev.server.environment import build_dev_settings, prepare_database
from dev.server.gateways import create_fake_gateways
from dev.server.seed import TEST_LOGINS, seed_database
from purnama.app import create_app
from purnama.logs import configure_logging
from purnama.startup import open_command_transaction
from purnama.worker import run_worker

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
settings = build_dev_settings()
configure_logging(renderer=ConsoleRenderer(exception_formatter=plain_traceback))


def create_dev_app() -> FastAPI:
    return create_app(settings)


def print_message(destination: str, text: str) -> None:
    typer.echo(f"Message to {destination}: {text}")


async def commit_seed_data() -> None:
    async with open_command_transaction(settings) as db:
        await seed_database(db)


@cli.command("prepare")
def prepare_dev_database() -> None:
    """Create, migrate and seed the database, and print the test logins."""
    prepare_database(settings)
    asyncio.run(commit_seed_data())
    typer.echo(f"Test logins (password {PASSWORD}):")
    for login in TEST_LOGINS:
        typer.echo(f"  {login['email']:<20}{login['role']:<14}{login['name']}")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API, restarting it when its source changes."""
    uvicorn.run(
        "dev.server.__main__:create_dev_app",
        factory=True,
        host=host,
        port=port,
        log_config=None,
        reload=True,
        reload_dirs=["server/src"],
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the Celery worker, which prints each SMS and e-mail."""
    run_worker(settings, create_fake_gateways(print_message))


if __name__ == "__main__":
    cli()
