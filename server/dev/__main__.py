"""The development entry point: a migrated, seeded API that needs only PostgreSQL."""

import os

import typer
import uvicorn

from dev.application import create_dev_application, create_dev_settings
from dev.database import get_database_url, prepare_database
from dev.seed import seed_database
from dev.seed.accounts import ACCOUNTS_PATH

# Longer than the clients' idle timeout, or a request can meet a connection as it closes.
KEEP_ALIVE_SECONDS = 75


def run_server(e2e: bool = False) -> None:
    """With --e2e, recreate a separate database, serve sent mail and listen on loopback only."""
    settings = create_dev_settings(get_database_url("_e2e" if e2e else ""))
    engine = prepare_database(settings, recreate=e2e)
    seed_database(engine)
    port = int(os.environ.get("API_PORT", "8000"))
    print(f"API: http://localhost:{port} (reference: /docs)", flush=True)
    print(f"Test logins: {ACCOUNTS_PATH}", flush=True)
    # A phone reaches the development API over the local network.
    host = "127.0.0.1" if e2e else "0.0.0.0"
    application = create_dev_application(settings, engine, e2e=e2e)
    uvicorn.run(
        application,
        host=host,
        port=port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


if __name__ == "__main__":
    typer.run(run_server)
