"""Directory storage with switches for the failures of a disk."""

import threading

from whorl.storage.base import StorageError
from whorl.storage.directory import DirectoryStorage


class FaultyStorage(DirectoryStorage):
    def __init__(self, root):
        super().__init__(root)
        self.is_full = False
        self.is_read_only = False
        self.write_started = threading.Event()
        self.write_allowed = threading.Event()
        self.write_allowed.set()

    def write_object(self, key, content):
        self.write_started.set()
        self.write_allowed.wait(timeout=60)
        if self.is_full:
            super().write_object(key, content[:100])
            raise StorageError("No space left on device")
        super().write_object(key, content)

    def delete_objects(self, keys):
        if self.is_read_only:
            raise StorageError("Read-only file system")
        super().delete_objects(keys)
