from pathlib import Path

from alembic import command
from alembic.config import Config


def test_migrations_match_the_models(engine):
    config = Config(Path(__file__).parents[2] / "alembic.ini", attributes={"engine": engine})

    command.check(config)
