"""The production entry of one API process."""

from fastapi import FastAPI

from purnama.app import create_app
from purnama.logs import configure_logging
from purnama.settings import Settings
from purnama.startup import load_settings


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(load_settings(Settings))
