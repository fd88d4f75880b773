"""Plays the tele-CTG companion app: signs in as a midwife and uploads one trace."""

import json
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated

import httpx
import typer

from dev.ctg_device.generator import Scenario, generate_samples
from dev.server.accounts import PASSWORD
from dev.server.seed import MIDWIFE


def upload_trace(
    api_url: str, credentials: dict[str, str], form: dict[str, str], content: bytes
) -> str:
    """Return the response body. Exit with the server's error body on a refusal."""
    try:
        with httpx.Client(base_url=api_url, timeout=20) as client:
            sign_in = client.post("/auth/login", json=credentials).raise_for_status().json()
            response = client.post(
                "/ctg",
                headers={"Authorization": f"Bearer {sign_in['accessToken']}"},
                data=form,
                files={"file": ("trace.json", content, "application/json")},
            )
            return response.raise_for_status().text
    except httpx.HTTPStatusError as error:
        sys.exit(
            f"{error.request.url} answered {error.response.status_code}: {error.response.text}"
        )
    except httpx.TransportError as error:
        sys.exit(f"api_url={api_url} is unreachable ({error}); start it with `npm run dev`")


def simulate_device(
    scenario: Annotated[Scenario, typer.Argument()] = Scenario.NORMAL,
    duration_min: Annotated[
        int | None, typer.Option("--minutes", min=1, help="Default: 25, or 8 for `short`.")
    ] = None,
    seed: Annotated[int | None, typer.Option(min=0, help="Makes the trace repeatable.")] = None,
    file: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="Upload this file instead.")
    ] = None,
    started_at: Annotated[str | None, typer.Option(help="ISO 8601 with a UTC offset.")] = None,
    device_serial: str = "CTG-DEV-0001",
    api_url: str = "http://127.0.0.1:8000",
    email: str = MIDWIFE["email"],
    password: str = PASSWORD,
) -> None:
    """Upload a generated trace or a file, and print the stored CTG session as JSON."""
    default_start = datetime.now(UTC)
    if file:
        content = file.read_bytes()
    else:
        samples = generate_samples(scenario, duration_min * 60 if duration_min else None, seed)
        content = json.dumps({"samples": samples}).encode()
        default_start -= timedelta(seconds=len(samples))
    form = {"deviceSerial": device_serial, "startedAt": started_at or default_start.isoformat()}
    typer.echo(upload_trace(api_url, {"email": email, "password": password}, form, content))


if __name__ == "__main__":
    typer.run(simulate_device)
