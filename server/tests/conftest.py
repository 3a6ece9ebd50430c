import pytest
import sqlalchemy as sa
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlmodel import Session, delete, select

from app.accounts.models import Role, User
from app.accounts.passwords import password_context
from app.application import create_application
from app.catalog.models import Product
from app.catalog.starter.loader import load_starter_catalog
from app.communications.models import Communication
from app.core.database import create_session_factory
from app.core.events import EVENT_CHANNEL
from app.reports.models import ReactionReport
from dev.application import create_dev_services, create_dev_settings
from dev.database import get_database_url, prepare_database
from dev.mail import LoggingMailer
from tests.support.clients import create_user_client
from tests.support.events import collect_events

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return create_dev_settings(get_database_url("_test"), tmp_path_factory.mktemp("uploads"))


@pytest.fixture(scope="session")
def engine(settings):
    """A migrated database that holds the starter catalog."""
    engine = prepare_database(settings, recreate=True)
    with Session(engine) as session, session.begin():
        load_starter_catalog(session)
    yield engine
    engine.dispose()


@pytest.fixture
def connection(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        yield connection
        transaction.rollback()


@pytest.fixture
def mailer():
    return LoggingMailer()


@pytest.fixture
def services(settings, connection, mailer):
    """Services whose writes are rolled back after the test."""

    def create_session():
        return Session(connection, join_transaction_mode="create_savepoint", expire_on_commit=False)

    return create_dev_services(settings, create_session, mailer)


@pytest.fixture
def session(connection):
    with Session(connection, join_transaction_mode="rollback_only") as session:
        yield session


@pytest.fixture(scope="session")
def shared_application(settings, engine):
    services = create_dev_services(settings, create_session_factory(engine), LoggingMailer())
    return create_application(services)


@pytest.fixture
def application(shared_application, services):
    shared_application.state.services = services
    return shared_application


@pytest.fixture
def committed_writes(application, settings, engine, mailer):
    """Give each request its own transaction, as concurrency, events and other processes need.

    Request it through `usefixtures`, so that it precedes the fixtures that create users.
    """
    create_session = create_session_factory(engine)
    application.state.services = create_dev_services(settings, create_session, mailer)
    yield
    with create_session() as session, session.begin():
        for model in (User, ReactionReport, Communication):
            session.exec(delete(model))


@pytest.fixture
def receive_events(engine, committed_writes):
    """Return the (type, user ID) pairs committed since the last call. None is every user."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as listener:
        listener.exec_driver_sql(f"LISTEN {EVENT_CHANNEL}")
        yield lambda: collect_events(listener.connection.driver_connection)
        listener.invalidate()


@pytest.fixture
def client(application):
    """An anonymous client."""
    return TestClient(application)


@pytest.fixture
def create_client(application):
    """Create a user with the given role and `User` fields, and return their signed-in client."""
    return lambda role=Role.PATIENT, **fields: create_user_client(application, role, **fields)


@pytest.fixture
def patient(create_client):
    return create_client(Role.PATIENT)


@pytest.fixture
def doctor(create_client):
    return create_client(Role.DOCTOR)


@pytest.fixture
def editor(create_client):
    return create_client(Role.EDITOR)


@pytest.fixture
def get_product_id(session):
    """Return the ID of a starter product by its trade name."""

    def get_product_id(trade_name, route="oral"):
        statement = select(Product.id).where(
            Product.trade_name == trade_name, Product.route == route
        )
        return str(session.exec(statement.order_by(Product.id).limit(1)).one())

    return get_product_id


@pytest.fixture
def count_statements(connection):
    """Return the number of SQL statements that a function runs."""

    def count_statements(function):
        statements = []

        def record_statement(*arguments):
            statements.append(arguments[2])

        sa.event.listen(connection, "before_cursor_execute", record_statement)
        function()
        sa.event.remove(connection, "before_cursor_execute", record_statement)
        return len(statements)

    return count_statements
