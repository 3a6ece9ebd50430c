import sqlalchemy as sa
from sqlmodel import Session

from app.catalog.starter.loader import load_starter_catalog
from dev.seed.accounts import create_missing_accounts
from dev.seed.communications import seed_communications
from dev.seed.grants import seed_grants
from dev.seed.patients import seed_patients


def seed_database(engine: sa.Engine) -> None:
    """Load the catalog, and sample data for accounts that did not exist yet."""
    with Session(engine) as session, session.begin():
        load_starter_catalog(session)
        new_users = create_missing_accounts(session)
        seed_patients(session, new_users)
        seed_grants(session, new_users)
        seed_communications(session)
