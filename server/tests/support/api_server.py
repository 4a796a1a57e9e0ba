"""The API on a real socket in a thread of the test process, so that tests can inject resources."""

import socket
import threading
from contextlib import contextmanager

import httpx2
import uvicorn

from harness.processes import LOOPBACK_HOST, wait_until
from whorl.main import build_app


@contextmanager
def run_api_thread(resources):
    """Yield an HTTP client for an API that uses `resources`."""
    config = uvicorn.Config(build_app(resources), log_config=None)
    server = uvicorn.Server(config)
    listener = socket.create_server((LOOPBACK_HOST, 0))
    base_url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started)
        # Uvicorn closes a connection after a 500, which would fail the request that reuses it.
        limits = httpx2.Limits(max_keepalive_connections=0)
        with httpx2.Client(base_url=base_url, timeout=90, limits=limits, trust_env=False) as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()
