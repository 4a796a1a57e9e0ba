"""API and worker processes that are stopped when their context ends."""

import os
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import psutil

from whorl.settings import SERVER_DIRECTORY, Settings

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class ServerProcess:
    process: psutil.Process
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def wait_for_log(self, text: str, count: int = 1) -> None:
        def has_logged() -> bool:
            if self.process.status() == psutil.STATUS_ZOMBIE:
                raise RuntimeError(f"The process exited before logging {text}:\n{self.read_log()}")
            return self.read_log().count(text) >= count

        wait_until(has_logged)

    def list_processes(self) -> list[psutil.Process]:
        return [self.process, *self.process.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants, unless they have already exited."""
        if not self.process.is_running():
            return
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()


def wait_until(condition: Callable[[], object], timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return an environment from which a child process reads the same `settings`."""
    environment = {
        name: value for name, value in os.environ.items() if not name.startswith("WHORL_")
    }
    for name, value in settings.model_dump(exclude_none=True).items():
        variable = Settings.model_fields[name].validation_alias or f"WHORL_{name.upper()}"
        environment[str(variable)] = str(value)
    return environment


@contextmanager
def run_module(settings: Settings, *arguments: str) -> Iterator[ServerProcess]:
    with tempfile.NamedTemporaryFile(suffix=".log") as log_file:
        process = psutil.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        server_process = ServerProcess(process, Path(log_file.name))
        try:
            yield server_process
        finally:
            server_process.kill()


@contextmanager
def run_worker_process(
    settings: Settings, command: tuple[str, ...] = ("whorl", "worker")
) -> Iterator[ServerProcess]:
    with run_module(settings, *command) as worker:
        worker.wait_for_log("worker_process_started", settings.worker_concurrency)
        yield worker


@contextmanager
def run_api_process(settings: Settings) -> Iterator[tuple[str, ServerProcess]]:
    """Yield the API's base URL and its process."""
    with socket.create_server((LOOPBACK_HOST, 0)) as probe:
        port = probe.getsockname()[1]
    command = ("uvicorn", "whorl.main:create_app", "--factory", f"--port={port}")
    with run_module(settings, *command) as api:
        api.wait_for_log("api_started")
        wait_until(lambda: _is_listening(port))
        yield f"http://{LOOPBACK_HOST}:{port}", api


def _is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0
