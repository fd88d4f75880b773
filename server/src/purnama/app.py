"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from purnama.database import create_database_engine, create_session_factory
from purnama.error_handlers import register_error_handlers
from purnama.errors import ErrorBody
from purnama.messaging.broker import create_celery_app
from purnama.middleware.body_limit import BodyLimitMiddleware
from purnama.middleware.no_store import NoStoreMiddleware
from purnama.middleware.request_log import RequestLogMiddleware
from purnama.realtime.server import mount_socket_server
from purnama.routers import ROUTERS
from purnama.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        # A full collection otherwise scans every imported object and stalls all requests.
        gc.freeze()
        yield
        await engine.dispose()

    app = FastAPI(
        title="Purnama",
        version=version("purnama"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}},
        # The interactive documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine, create_celery_app(settings))
    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-ID"],
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_socket_server(app, settings)
    return app
