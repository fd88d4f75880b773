"""Hashes for stored secrets. bcrypt blocks, so async callers run it in a thread."""

from hashlib import sha256

from passlib.hash import bcrypt_sha256

from purnama.settings import Settings


def hash_secret(secret: str, settings: Settings) -> str:
    """Hash a password or a code. The SHA-256 step removes bcrypt's 72-byte limit."""
    return str(bcrypt_sha256.using(rounds=settings.bcrypt_rounds).hash(secret))


def verify_secret(secret: str, secret_hash: str | None, settings: Settings) -> bool:
    if secret_hash is None:
        # Takes as long as a comparison, so the timing does not reveal a missing account.
        hash_secret(secret, settings)
        return False
    return bool(bcrypt_sha256.verify(secret, secret_hash))


def hash_token(token: str) -> str:
    """Hash a value that is looked up by its hash."""
    return sha256(token.encode()).hexdigest()
