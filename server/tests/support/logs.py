import json
import logging

import pytest
import structlog

from purnama.logs import configure_logging, create_log_formatter


@pytest.fixture
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    structlog.reset_defaults()


@pytest.fixture
def log_entries(restore_logging):
    """The log lines of the production configuration, parsed."""
    entries = []

    class ListHandler(logging.Handler):
        def emit(self, record):
            entries.append(json.loads(create_log_formatter().format(record)))

    configure_logging()
    logging.root.handlers[:] = [ListHandler()]
    return entries
