"""Prints the server's OpenAPI document. No database connection is opened."""

import json
import secrets

from purnama.app import create_app
from purnama.settings import Settings

settings = Settings(database_url="postgresql://", secret_key=secrets.token_hex())
print(json.dumps(create_app(settings).openapi(), indent=2))
