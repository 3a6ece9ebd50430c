"""Local servers that a test starts and stops."""

import email
import email.policy
import socket
import subprocess
import time
from contextlib import contextmanager

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


class SmtpInbox:
    """An aiosmtpd handler that refuses `refusal_count` messages and keeps the rest."""

    def __init__(self, port):
        self.port = port
        self.messages = []
        self.refusal_count = 0
        # aiosmtpd looks the hook up by this name.
        self.handle_DATA = self.receive_message

    async def receive_message(self, server, session, envelope):
        if self.refusal_count:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return server_socket.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(command, working_directory):
    with subprocess.Popen(command, cwd=working_directory) as process:
        try:
            yield process
        finally:
            process.terminate()
