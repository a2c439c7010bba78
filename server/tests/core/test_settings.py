import pytest

from quorate.app import create_app
from quorate.core.settings import get_settings


@pytest.fixture
def uncached_settings(environment):
    get_settings.cache_clear()
    yield
    get_settings.cache_clear()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("QUORATE_SECRET_KEY", "hunter2"),
        ("QUORATE_SECRET_KEY", "hunter2" * 10),
        ("QUORATE_DATABASE_URL", "sqlite:///hunter2.db"),
        ("QUORATE_DATABASE_URL", "mysql+pymysql://quorate:hunter2/quorate"),
        ("QUORATE_REDIS_URL", "http://:hunter2@127.0.0.1"),
        ("QUORATE_SMTP_URL", "imap://quorate:hunter2@127.0.0.1"),
        ("QUORATE_MAIL_FROM", "Quorate"),
        ("QUORATE_MEDIA_DIRECTORY", ""),
        ("QUORATE_MEDIA_DIRECTORY", "/dev/null/media"),
        ("QUORATE_TRANSCRIBER", "other"),
    ],
)
def test_bad_setting_stops_the_start_and_is_named_without_its_value(
    uncached_settings, monkeypatch, caplog, name, value
):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        create_app()

    assert name in caplog.text
    assert "hunter2" not in caplog.text
