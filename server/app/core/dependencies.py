from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from app.core.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_transaction(
    connection: HTTPConnection, services: AppServices
) -> AsyncIterator[Session]:
    # Without the semaphore, every worker thread can end up waiting for a pooled connection that
    # is held by a request which itself waits for a thread.
    async with connection.app.state.connection_semaphore:
        session = services.create_session()
        try:
            yield session
            await run_in_threadpool(session.commit)
        finally:
            await run_in_threadpool(session.close)


# scope="function" commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
