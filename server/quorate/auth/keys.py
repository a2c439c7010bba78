"""Keyed hashes and encryption, with keys derived from QUORATE_SECRET_KEY."""

import hmac
import json
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from quorate.core.settings import get_settings


def _derive_key(purpose: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def compute_keyed_hash(*values: str | None) -> str:
    """Return a hash that a copy of the database alone cannot be used to test guesses against."""
    return hmac.digest(_derive_key("hashing"), json.dumps(values).encode(), "sha256").hex()


def _create_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(_derive_key("encryption")))


def encrypt_text(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()
