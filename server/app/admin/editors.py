from sqlmodel import Session

from app.accounts.models import AccountStatus, Locale, Role, User
from app.accounts.passwords import hash_password
from app.accounts.schemas import Email, NewPassword
from app.accounts.service import insert_user
from app.core.schemas import ApiSchema, Label


class EditorAccount(ApiSchema):
    email: Email
    display_name: Label
    password: NewPassword


def register_editor(session: Session, account: EditorAccount) -> None:
    editor = User(
        email=account.email,
        password_hash=hash_password(account.password),
        display_name=account.display_name,
        role=Role.EDITOR,
        status=AccountStatus.ACTIVE,
        locale=Locale.EN,
    )
    insert_user(session, editor)
