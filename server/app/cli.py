"""Operator commands: `python -m app.cli --help`."""

import json
import sys
from pathlib import Path

import typer
from sqlmodel import Session

from app.application import create_api
from app.catalog.starter.loader import InvalidCatalogError, load_starter_catalog
from app.catalog.starter.reader import CONTENT_DIRECTORY, read_starter_catalog
from app.catalog.starter.validation import find_catalog_problems
from app.core.config import DatabaseSettings
from app.core.database import create_database_engine

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command()
def validate_catalog() -> None:
    """Check the starter catalog's files, without a database."""
    catalog = read_starter_catalog(CONTENT_DIRECTORY)
    if problems := find_catalog_problems(catalog):
        sys.exit("\n".join(problems))
    print(
        f"{len(catalog.substances)} substances, {len(catalog.products)} products, "
        f"{len(catalog.sections)} sections, {len(catalog.rules)} rules, {len(catalog.terms)} terms"
    )


@cli.command()
def load_catalog() -> None:
    """Load the starter catalog into DATABASE_URL. Rows that an editor changed are kept."""
    try:
        with Session(create_database_engine(DatabaseSettings())) as session, session.begin():
            load_starter_catalog(session)
    except InvalidCatalogError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    cli()
