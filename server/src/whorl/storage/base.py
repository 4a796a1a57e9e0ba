"""The contract that both photo stores implement."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from whorl.errors import ErrorCode, ServiceError


class StorageError(ServiceError):
    """`reason` must not contain an object key, because a key identifies a device."""

    def __init__(self, reason: str) -> None:
        super().__init__(ErrorCode.STORAGE_UNAVAILABLE, f"Photo storage failed: {reason}.")


@dataclass(frozen=True)
class StoredObject:
    key: str
    modified_at: datetime


class PhotoStorage(Protocol):
    """Objects under slash-separated keys. Every method raises `StorageError` on failure."""

    def write_object(self, key: str, content: bytes) -> None:
        """Return once `content` is durable."""

    def read_object(self, key: str) -> bytes | None:
        """Return None if `key` does not exist."""

    def list_objects(self, prefix: str) -> Iterator[StoredObject]:
        """Yield every object below `prefix`, which is empty or ends with a slash."""

    def delete_objects(self, keys: Iterable[str]) -> None:
        """Return once none of `keys` exists."""

    def check_access(self) -> None:
        """Return if the store is reachable."""


def delete_prefix(storage: PhotoStorage, prefix: str) -> None:
    storage.delete_objects([stored_object.key for stored_object in storage.list_objects(prefix)])
