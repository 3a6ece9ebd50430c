from sqlmodel import Session

from app.accounts.models import User


def seed_grants(session: Session, new_users: dict[str, User]) -> None:
    pass
