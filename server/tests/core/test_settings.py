import pytest
from pydantic import ValidationError

from quorate.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["short", "a" * 64])
def test_weak_secret_key_is_refused(environment, secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(secret_key=secret_key)


def test_other_database_is_refused(environment):
    with pytest.raises(ValidationError, match="mysql"):
        Settings(database_url="sqlite:///quorate.db")
