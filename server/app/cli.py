"""Operator commands: `python -m app.cli --help`."""

import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from app.admin.editors import EditorAccount, register_editor
from app.application import create_api
from app.catalog.agreement import format_report, measure_agreement
from app.catalog.csv_files import InvalidCsvError
from app.catalog.starter.loader import InvalidCatalogError, load_starter_catalog
from app.catalog.starter.reader import CONTENT_DIRECTORY, read_starter_catalog
from app.catalog.starter.validation import find_catalog_problems
from app.core.config import DatabaseSettings
from app.core.database import create_database_engine
from app.core.errors import ApiError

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
    with open_transaction() as session:
        warnings = load_starter_catalog(session)
    for warning in warnings:
        print(f"Warning: {warning}", file=sys.stderr)
    print("The starter catalog is loaded")


@cli.command()
def create_editor(
    email: str,
    display_name: str,
    password: Annotated[
        str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True, hidden=True)
    ],
) -> None:
    """Create a content editor's account in DATABASE_URL. Prompts for the password."""
    try:
        account = EditorAccount(email=email, display_name=display_name, password=password)
    except ValidationError as error:
        sys.exit("\n".join(f"{problem['loc'][0]}: {problem['msg']}" for problem in error.errors()))
    with open_transaction() as session:
        register_editor(session, account)
    print(f"Created the editor {account.email}")


@cli.command()
def report_agreement(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    require_red: Annotated[bool, typer.Option(help="Count orange as a disagreement.")] = False,
) -> None:
    """Screen the pairs of a CSV (drug_a, drug_b, optional severity) and list disagreements."""
    with open_transaction() as session:
        report = measure_agreement(session, path.read_bytes(), require_red=require_red)
    print("\n".join(format_report(report)))


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on success. Exit with the message of an expected failure."""
    engine = create_database_engine(DatabaseSettings())
    try:
        with Session(engine) as session, session.begin():
            yield session
    except (ApiError, InvalidCatalogError, InvalidCsvError) as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"Cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")
    finally:
        engine.dispose()


if __name__ == "__main__":
    cli()
