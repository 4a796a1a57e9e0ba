"""The application: `uvicorn stand_in_server.main:create_app --factory --app-dir dev`."""

from fastapi import FastAPI

from stand_in_server import api_routes, control_routes
from stand_in_server.state import ServerState
from whorl.api.error_handlers import register_error_handlers
from whorl.api.middleware import RequestLogMiddleware


def create_app() -> FastAPI:
    app = FastAPI(title="Whorl stand-in server", docs_url=None, redoc_url=None)
    app.state.server_state = ServerState()
    register_error_handlers(app)
    app.add_middleware(RequestLogMiddleware)
    app.include_router(api_routes.router)
    app.include_router(control_routes.router)
    return app
