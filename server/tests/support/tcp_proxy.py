"""A loopback TCP proxy that makes a service unreachable without touching the service."""

import socket
import socketserver
import threading
from contextlib import suppress

from sqlalchemy import make_url

from harness.processes import LOOPBACK_HOST


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_url, default_port):
        super().__init__((LOOPBACK_HOST, 0), socketserver.BaseRequestHandler)
        target = make_url(target_url)
        proxied = target.set(host=LOOPBACK_HOST, port=self.server_address[1])
        self.url = proxied.render_as_string(hide_password=False)
        self._target_address = (target.host or "localhost", target.port or default_port)
        self._client_sockets = []
        self._is_accepting = True
        self._is_forwarding = threading.Event()
        self._is_forwarding.set()

    def drop_connections(self):
        """Close every connection and each new one, as a stopped service does."""
        self._is_accepting = False
        for client_socket in self._client_sockets:
            _shut_down_socket(client_socket)

    def stall_connections(self):
        """Keep connections open but forward nothing, as a frozen service does."""
        self._is_forwarding.clear()

    def restore_service(self):
        self._is_accepting = True
        self._is_forwarding.set()

    def finish_request(self, request, client_address):
        self._client_sockets.append(request)
        if not self._is_accepting:
            return
        with socket.create_connection(self._target_address) as upstream:
            replies = threading.Thread(target=self._copy_bytes, args=(upstream, request))
            replies.start()
            self._copy_bytes(request, upstream)
            replies.join()

    def _copy_bytes(self, source, destination):
        with suppress(OSError):
            while chunk := source.recv(65536):
                self._is_forwarding.wait()
                destination.sendall(chunk)
        _shut_down_socket(destination)


def _shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
