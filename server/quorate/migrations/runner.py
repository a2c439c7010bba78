from alembic import command
from alembic.config import Config


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "quorate:migrations")
    return config


def apply_migrations() -> None:
    command.upgrade(build_alembic_config(), "head")
