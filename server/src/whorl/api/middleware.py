"""ASGI middleware: request IDs, the access log, and the error body of an oversized request."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from whorl.api.error_handlers import handle_error

logger = structlog.stdlib.get_logger()

MAX_LOGGED_VERSION_LENGTH = 24


class RequestLogMiddleware:
    """Give each request an ID and log one line for it, without its URL, address or device."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return

        connection = HTTPConnection(scope)
        request_id = connection.state.request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "websocket.accept":
                status_code = 101
            elif message["type"].endswith("http.response.start"):
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            finally:
                app_version = connection.headers.get("X-App-Version", "")
                logger.info(
                    "request_finished",
                    method=scope.get("method", "WEBSOCKET"),
                    route=scope["route"].path if "route" in scope else None,
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000),
                    app_version=app_version[:MAX_LOGGED_VERSION_LENGTH],
                )


class BodyLimitErrorMiddleware:
    """Starlette's body limit answers in plain text and bypasses the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_over_limit = False

        async def send_unless_over_limit(message: Message) -> None:
            nonlocal is_over_limit
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_over_limit = Headers(scope=message)["Content-Type"].startswith("text/plain")
            if not is_over_limit:
                await send(message)

        await self._app(scope, receive, send_unless_over_limit)
        if is_over_limit:
            response = await handle_error(HTTPConnection(scope), HTTPException(413))
            await response(scope, receive, send)
