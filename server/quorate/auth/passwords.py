"""Password hashing."""

import unicodedata

from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes, which is 24 Kannada letters.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def _normalise_password(password: str) -> str:
    """Keyboards encode one accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_context.hash(_normalise_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without a `password_hash` as with one."""
    return password_context.verify(_normalise_password(password), password_hash)
