"""The API application: `uvicorn whorl.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version
from typing import Any

import structlog
from anyio import CapacityLimiter
from fastapi import FastAPI
from pydantic.json_schema import models_json_schema
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from whorl.api.dependencies import ApiContext
from whorl.api.error_handlers import describe_error_responses, register_error_handlers
from whorl.api.event_listener import EventListener
from whorl.api.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from whorl.api.rate_limiter import RateLimiter
from whorl.api.routers import analyses, deletion, events, health, photos
from whorl.logs import configure_logging
from whorl.resources import Resources, create_resources
from whorl.schemas import AnalysisEvent
from whorl.settings import Settings

logger = structlog.stdlib.get_logger()

MAX_JSON_BODY_BYTES = 16 * 1024
# Bounds memory: decoding a progressive 50-megapixel JPEG takes up to 400 MB.
MAX_CONCURRENT_DECODES = 3


class WhorlApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket's message to the components, since no HTTP route refers to it."""
        document = super().openapi()
        _, event_schema = models_json_schema(
            [(AnalysisEvent, "serialization")], ref_template="#/components/schemas/{model}"
        )
        document["components"]["schemas"].update(event_schema["$defs"])
        return document


def create_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    return build_app(create_resources(settings))


def build_app(resources: Resources) -> FastAPI:
    @asynccontextmanager
    async def provide_context(_: FastAPI) -> AsyncIterator[dict[str, ApiContext]]:
        context = ApiContext(
            resources=resources,
            event_listener=EventListener(resources.settings),
            rate_limiter=RateLimiter(resources.settings),
            decoding_limiter=CapacityLimiter(MAX_CONCURRENT_DECODES),
        )
        with closing(resources):
            async with context.event_listener.run_in_background():
                logger.info("api_started")
                yield {"context": context}

    app = WhorlApi(
        title="Whorl API",
        version=version("whorl"),
        lifespan=provide_context,
        responses=describe_error_responses(500),
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    # Innermost first. The photo route raises the body limit for itself.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in (photos.router, analyses.router, events.router, deletion.router, health.router):
        app.include_router(router)
    return app
