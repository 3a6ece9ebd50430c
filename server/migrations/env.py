from typing import Literal

from alembic import context
from sqlmodel import AutoString, SQLModel

import app.application  # noqa: F401  Importing the routes registers every table.
from app.core.config import DatabaseSettings
from app.core.database import create_database_engine


def render_item(item_type: str, item: object, _: object) -> str | Literal[False]:
    """Write SQLModel's string type as the plain type, so migrations depend on SQLAlchemy only."""
    return "sa.String()" if item_type == "type" and isinstance(item, AutoString) else False


engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())
with engine.begin() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    context.run_migrations()
