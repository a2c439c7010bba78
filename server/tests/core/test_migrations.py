from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import text

from quorate.core.database import open_transaction
from quorate.migrations.runner import build_alembic_config


def test_migrations_have_one_head():
    assert len(ScriptDirectory.from_config(build_alembic_config()).get_heads()) == 1


def test_migrated_schema_matches_models(environment):
    assert command.check(build_alembic_config()) is None


def test_all_tables_use_binary_collation(environment):
    with open_transaction() as session:
        collations = session.scalars(
            text(
                "SELECT DISTINCT table_collation FROM information_schema.tables "
                "WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
            )
        ).all()

    assert collations == ["utf8mb4_0900_bin"]
