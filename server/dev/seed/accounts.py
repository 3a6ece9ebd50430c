import json
from pathlib import Path

from sqlmodel import Session

from app.accounts.models import AccountStatus, Locale, Role, User
from app.accounts.passwords import hash_password
from app.accounts.schemas import normalize_licence_no
from app.accounts.service import find_user_by_email, insert_user

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


def create_missing_accounts(session: Session) -> dict[str, User]:
    """Return the created users by email."""
    new_users = {}
    for account in json.loads(ACCOUNTS_PATH.read_bytes()):
        if find_user_by_email(session, account["email"]):
            continue
        licence_no = account.get("licenceNo")
        user = User(
            email=account["email"],
            password_hash=hash_password(account["password"]),
            display_name=account["displayName"],
            role=Role(account["role"]),
            status=AccountStatus(account["status"]),
            locale=Locale.EN,
            licence_no=licence_no,
            normalized_licence_no=licence_no and normalize_licence_no(licence_no),
        )
        insert_user(session, user)
        new_users[user.email] = user
    return new_users
