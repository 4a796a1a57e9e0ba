"""Object keys nest by device and scan, so a deletion also finds objects that have no row."""

import re
from uuid import UUID, uuid4

PHOTO_KEY_PATTERN = re.compile(r"[0-9a-f]{64}/[0-9a-f-]{36}/obj_[0-9a-f]{32}\.jpg")


def generate_handle() -> str:
    return f"obj_{uuid4().hex}"


def build_device_prefix(device_hash: str) -> str:
    return f"{device_hash}/"


def build_scan_prefix(device_hash: str, scan_id: UUID) -> str:
    return f"{build_device_prefix(device_hash)}{scan_id}/"


def build_photo_key(device_hash: str, scan_id: UUID, handle: str) -> str:
    return f"{build_scan_prefix(device_hash, scan_id)}{handle}.jpg"
