"""Drops the database that DATABASE_URL names. It does not import the server, so it starts fast."""

import os

from dev.server.database import drop_database

drop_database(os.environ["DATABASE_URL"])
