"""A loopback HTTP server that answers with prepared bodies and records its requests."""

from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace

from harness.processes import LOOPBACK_HOST


class MockRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(SimpleNamespace(headers=self.headers, body=request_body))
        if not self.server.response_bodies:
            self.rfile.read()
            return
        self.send_response_only(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.response_bodies.pop(0).encode())

    def do_GET(self):
        self.do_POST()


class MockHttpServer(ThreadingHTTPServer):
    """With no body left, it stays silent until the client closes the connection."""

    def __init__(self, *response_bodies, status_code=200):
        super().__init__((LOOPBACK_HOST, 0), MockRequestHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.response_bodies = list(response_bodies)
        self.status_code = status_code
        self.requests = []
