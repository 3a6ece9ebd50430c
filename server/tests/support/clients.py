from uuid import uuid4

from fastapi.testclient import TestClient

from app.accounts.models import PROFESSIONAL_ROLES, AccountStatus, Locale, User
from app.accounts.passwords import hash_password
from app.accounts.tokens import create_login_session

PASSWORD = "correct horse battery"


class UserClient(TestClient):
    """A client that sends one user's access token."""

    def __init__(self, application, user, tokens):
        super().__init__(application, headers={"Authorization": f"Bearer {tokens.access_token}"})
        self.user = user
        self.user_id = str(user.id)
        self.tokens = tokens


def create_user_client(application, role, **fields):
    licence_no = uuid4().hex[:10] if role in PROFESSIONAL_ROLES else None
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": hash_password(PASSWORD),
        "display_name": f"Test {role}",
        "status": AccountStatus.ACTIVE,
        "locale": Locale.EN,
        "licence_no": licence_no,
        "normalized_licence_no": licence_no,
    }
    user = User(role=role, **defaults | fields)
    services = application.state.services
    with services.create_session() as session, session.begin():
        session.add(user)
        session.flush()
        tokens = create_login_session(session, user, services.settings.signing_key)
    return UserClient(application, user, tokens)


def create_second_device(client):
    services = client.app.state.services
    with services.create_session() as session, session.begin():
        tokens = create_login_session(session, client.user, services.settings.signing_key)
    return UserClient(client.app, client.user, tokens)
