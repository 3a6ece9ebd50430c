import asyncio

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from app.accounts.password_router import router as password_router
from app.accounts.router import router as accounts_router
from app.accounts.verification_router import router as verification_router
from app.admin.router import router as admin_router
from app.catalog.router import router as catalog_router
from app.communications.editor_router import router as communications_editor_router
from app.communications.router import router as communications_router
from app.core.body_limit import BodyLimitMiddleware
from app.core.errors import ErrorResponse, register_error_handlers
from app.core.health import router as health_router
from app.core.services import Services
from app.grants.router import router as grants_router
from app.live.router import router as live_router
from app.medications.router import router as medications_router
from app.prescriptions.router import router as prescriptions_router
from app.profiles.router import router as profiles_router
from app.reports.editor_router import router as reports_editor_router
from app.reports.router import router as reports_router
from app.screening.router import router as screening_router

ROUTERS = [
    health_router,
    accounts_router,
    verification_router,
    password_router,
    catalog_router,
    profiles_router,
    medications_router,
    screening_router,
    grants_router,
    prescriptions_router,
    live_router,
    reports_router,
    reports_editor_router,
    communications_editor_router,
    communications_router,
    admin_router,
]


def create_api() -> FastAPI:
    """Create the routes and middleware, which is enough to generate the OpenAPI file."""
    application = FastAPI(
        title="Tiryaq API",
        version="0.1.0",
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    application.add_middleware(BodyLimitMiddleware)
    application.add_middleware(GZipMiddleware, compresslevel=1)
    register_error_handlers(application)
    for router in ROUTERS:
        application.include_router(router)
    return application


def create_application(services: Services) -> FastAPI:
    application = create_api()
    application.state.services = services
    application.state.connection_semaphore = asyncio.Semaphore(services.settings.database_pool_size)
    return application


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
