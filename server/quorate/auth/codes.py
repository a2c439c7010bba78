"""Random codes that people type: invitation, reset and recovery codes."""

import hmac
import secrets
import unicodedata
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from quorate.auth.keys import compute_keyed_hash
from quorate.auth.models import AccountCode, CodePurpose
from quorate.core.clock import get_now
from quorate.members.models import Member

# Crockford's base 32, which has no I, L, O or U.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_LENGTH = 5
MAX_CODE_FAILURES = 5
LIFETIME_BY_PURPOSE = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.RESET: timedelta(minutes=10),
}

_CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    """Return 50 random bits in the form `7K2QX-M9TBD`."""
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH)) for _ in range(2)
    )


def normalise_code(code: str) -> str:
    """Remove differences of case, separators, digit script and confusable letters."""
    characters = (
        str(unicodedata.digit(character, character))
        for character in unicodedata.normalize("NFKC", code).upper()
        if character.isalnum()
    )
    return "".join(characters).translate(_CONFUSABLE_CHARACTERS)


def hash_code(member: Member, code: str) -> str:
    return compute_keyed_hash(member.id, normalise_code(code))


def issue_account_code(session: Session, member: Member, purpose: CodePurpose) -> str:
    """Return a new code, which replaces only the member's previous code of this `purpose`."""
    code = generate_code()
    values = {
        "code_hash": hash_code(member, code),
        "expires_at": get_now() + LIFETIME_BY_PURPOSE[purpose],
        "failure_count": 0,
    }
    session.execute(
        insert(AccountCode)
        .values(member_id=member.id, purpose=purpose, **values)
        .on_duplicate_key_update(values)
    )
    return code


def verify_account_code(session: Session, member: Member, code: str) -> bool:
    """Count a wrong `code` against each valid code of `member`, whose row must be locked."""
    valid_codes = session.scalars(
        select(AccountCode).where(
            AccountCode.member_id == member.id,
            AccountCode.expires_at > get_now(),
            AccountCode.failure_count < MAX_CODE_FAILURES,
        )
    ).all()
    code_hash = hash_code(member, code)
    if any(hmac.compare_digest(valid_code.code_hash, code_hash) for valid_code in valid_codes):
        return True
    for valid_code in valid_codes:
        valid_code.failure_count += 1
    return False


def revoke_account_codes(session: Session, member: Member) -> None:
    session.execute(delete(AccountCode).where(AccountCode.member_id == member.id))
