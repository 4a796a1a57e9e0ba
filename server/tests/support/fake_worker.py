"""The real Celery worker with a scorer that tests control through files in a directory."""

import os
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from harness.processes import run_worker_process, wait_until
from tests.support.factories import create_measurement
from whorl.analysis.types import RejectionReason


@dataclass(frozen=True)
class FakeScorer:
    """Scores a photo by its grey level, as `create_photo` encodes it, and rejects a black one."""

    control_directory: Path
    model_version = "fake-1"

    def measure_photo(self, image, zone):
        if self._failure_path.exists():
            raise RuntimeError("injected scorer failure")
        if self._block_path.exists():
            (self.control_directory / f"{os.getpid()}.pid").touch()
            wait_until(lambda: not self._block_path.exists())
        score = round(image.getpixel((0, 0))[0] / 2.55)
        rejection_reason = RejectionReason.UNDEREXPOSED if score == 0 else None
        return create_measurement(score=score, rejection_reason=rejection_reason)

    def block_measurements(self):
        self._block_path.touch()

    def fail_measurements(self):
        self._failure_path.touch()

    def wait_until_blocked(self):
        """Return the ID of the process that is blocked in `measure_photo`."""
        wait_until(lambda: any(self.control_directory.glob("*.pid")))
        return int(next(self.control_directory.glob("*.pid")).stem)

    def resume_measurements(self):
        for path in self.control_directory.iterdir():
            path.unlink()

    @property
    def _block_path(self):
        return self.control_directory / "block"

    @property
    def _failure_path(self):
        return self.control_directory / "fail"


@contextmanager
def run_fake_worker(settings, scorer):
    """Yield the worker once its first retention run, which could race with a test, has ended."""
    with run_worker_process(settings, (__name__, str(scorer.control_directory))) as worker:
        worker.wait_for_log("orphaned_objects_deleted")
        yield worker


if __name__ == "__main__":
    from whorl.worker import run_worker

    run_worker(partial(FakeScorer, Path(sys.argv[1])))
