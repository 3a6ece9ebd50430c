import runpy
import socket
import sys
from contextlib import ExitStack
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from tests.support.servers import (
    LOOPBACK_HOST,
    SmtpInbox,
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def smtp_inbox():
    inbox = SmtpInbox(find_free_port())
    controller = Controller(inbox, hostname=LOOPBACK_HOST, port=inbox.port)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def environment(monkeypatch, settings, smtp_inbox, redis_port):
    """Production settings that point at this test's database, SMTP server and Redis port."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "SIGNING_KEY": settings.signing_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
        "MAIL_FROM": "no-reply@example.com",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_inbox.port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def production_client(environment):
    """An anonymous client of the production entry point."""
    return TestClient(runpy.run_module("app.main")["application"])


@pytest.fixture
def start_redis(exit_stack, redis_port, tmp_path):
    def start_redis():
        options = ["--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
        exit_stack.enter_context(run_process(["redis-server", *options], tmp_path))
        wait_until(lambda: is_port_open(redis_port))

    return start_redis


@pytest.fixture
def start_worker(exit_stack, environment):
    command = [sys.executable, "-m", "celery", "-A", "app.worker", "worker", "--concurrency=1"]
    options = ["--without-mingle", "--without-gossip"]
    return lambda: exit_stack.enter_context(run_process(command + options, SERVER_DIRECTORY))


@pytest.fixture(params=["refused", "unresponsive"])
def redis_outage(request, redis_port):
    with socket.socket() as server_socket:
        server_socket.bind((LOOPBACK_HOST, redis_port))
        if request.param == "unresponsive":
            server_socket.listen()
        yield
