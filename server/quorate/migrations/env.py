"""Alembic's environment script."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

import quorate.models  # noqa: F401 - registers every table
from quorate.core.models import Base, UtcDateTime
from quorate.core.settings import DatabaseSettings


def render_item(item_type: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Keep revisions independent of the application's column types."""
    return "mysql.DATETIME(fsp=6)" if isinstance(item, UtcDateTime) else False


# A separate engine has no query timeout, which a migration of a large table would exceed.
engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
