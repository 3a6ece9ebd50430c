from sqlmodel import Session, func, select

CATALOG_LOCK_KEY = 1


def lock_catalog(session: Session) -> None:
    """Serialize writers until the transaction ends, since their checks span several tables."""
    session.exec(select(func.pg_advisory_xact_lock(CATALOG_LOCK_KEY)))
