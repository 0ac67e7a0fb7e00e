"""Assembles the application from its features."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from conteo import health
from conteo.accounts.router import router as accounts_router
from conteo.auth.passkeys.router import router as passkeys_router
from conteo.auth.router import router as auth_router
from conteo.billing.router import router as billing_router
from conteo.crews.router import router as crews_router
from conteo.database import Database
from conteo.error_handlers import add_error_handlers
from conteo.errors import ErrorResponse
from conteo.grids.router import router as grids_router
from conteo.middleware import NoStoreMiddleware, RequestLogMiddleware, RequestSizeLimitMiddleware
from conteo.moderation.router import router as moderation_router
from conteo.realtime.lifespan import run_realtime
from conteo.realtime.router import router as realtime_router
from conteo.realtime.router import webhooks as realtime_webhooks
from conteo.services import Services
from conteo.site.pages import STATIC_DIRECTORY
from conteo.site.router import router as site_router

ROUTERS = (
    health.router,
    auth_router,
    passkeys_router,
    accounts_router,
    billing_router,
    site_router,
    grids_router,
    crews_router,
    moderation_router,
    realtime_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with aclosing(Database(services.settings)) as database:
        app.state.database = database
        async with run_realtime(app, services.settings, database):
            yield


def create_api() -> FastAPI:
    """Returns the routes without services, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Conteo",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        webhooks=realtime_webhooks,
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    add_error_handlers(app)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    app.add_middleware(RequestSizeLimitMiddleware, max_bytes=services.settings.max_request_bytes)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
