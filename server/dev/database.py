"""Creates and migrates the local databases of development, tests and benchmarks."""

import os
import sys
from pathlib import Path

import sqlalchemy as sa
from alembic import command
from alembic.config import Config

from app.core.config import DatabaseSettings
from app.core.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql://localhost/tiryaq"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, or the local default, with `name_suffix` added to the database name."""
    url = sa.make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def prepare_database(settings: DatabaseSettings, *, recreate: bool = False) -> sa.Engine:
    engine = create_database_engine(settings)
    try:
        _create_database(engine.url, recreate)
    except sa.exc.DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot prepare DATABASE_URL={engine.url.set(drivername='postgresql')}: {cause}")
    command.upgrade(create_alembic_config(engine), "head")
    return engine


def create_alembic_config(engine: sa.Engine) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"engine": engine})


def _create_database(url: sa.URL, recreate: bool) -> None:
    engine = sa.create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=sa.NullPool,
        connect_args={"connect_timeout": 5},
    )
    name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if recreate:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
        lookup = sa.text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": url.database}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {name} ENCODING 'UTF8' LOCALE 'C' TEMPLATE template0"
            )
