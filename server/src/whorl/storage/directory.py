"""Photo storage in a directory that the API and the workers share."""

import errno
import os
import tempfile
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from pathlib import Path

from whorl.storage.base import StorageError, StoredObject

OWNER_ONLY_MODE = 0o700


class DirectoryStorage:
    def __init__(self, root: Path) -> None:
        self._root = root

    def write_object(self, key: str, content: bytes) -> None:
        path = self._root / key
        with _translate_errors():
            self._create_root()
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)
            # A new file is durable only when every new directory entry above it is too.
            for relative_path in (Path(key), *Path(key).parents):
                _flush_to_disk(self._root / relative_path)

    def read_object(self, key: str) -> bytes | None:
        with _translate_errors():
            try:
                return (self._root / key).read_bytes()
            except FileNotFoundError:
                return None

    def list_objects(self, prefix: str) -> Iterator[StoredObject]:
        with _translate_errors():
            yield from self._list_path(self._root / prefix)

    def delete_objects(self, keys: Iterable[str]) -> None:
        changed_directories: set[Path] = set()
        with _translate_errors():
            for key in keys:
                (self._root / key).unlink(missing_ok=True)
                self._remove_empty_parents(key)
                changed_directories.update(Path(key).parents)
            # Without the flush, a power failure could bring an erased file back.
            for directory in changed_directories:
                with suppress(FileNotFoundError):
                    _flush_to_disk(self._root / directory)

    def check_access(self) -> None:
        with _translate_errors():
            self._create_root()
            with tempfile.TemporaryFile(dir=self._root) as probe:
                probe.write(b"0")

    def _create_root(self) -> None:
        self._root.mkdir(mode=OWNER_ONLY_MODE, parents=True, exist_ok=True)

    def _list_path(self, path: Path) -> Iterator[StoredObject]:
        # Unlike `rglob`, this reports an unreadable directory. A deleted path has no objects.
        with suppress(FileNotFoundError):
            if path.is_file():
                modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
                yield StoredObject(path.relative_to(self._root).as_posix(), modified_at)
                return
            for child in path.iterdir():
                yield from self._list_path(child)

    def _remove_empty_parents(self, key: str) -> None:
        """A directory's name identifies a device or a scan, so it must not outlive its files."""
        for parent in Path(key).parents[:-1]:
            try:
                (self._root / parent).rmdir()
            except OSError as error:
                if error.errno == errno.ENOTEMPTY:
                    return
                if error.errno != errno.ENOENT:
                    raise


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageError(error.strerror or type(error).__name__) from None
