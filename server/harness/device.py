"""An HTTP client that makes the app's calls as one device."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from uuid import uuid4

import httpx2


def generate_id() -> str:
    return str(uuid4())


@dataclass
class ScanUpload:
    id: str = field(default_factory=generate_id)
    handles: dict[str, str] = field(default_factory=dict)


class DeviceClient:
    def __init__(self, client: httpx2.Client, device_id: str | None = None) -> None:
        self.client = client
        self.id = device_id or generate_id()
        self.headers = {"X-Device-Id": self.id}

    def upload_photo(
        self, scan_id: str, zone: str, content: bytes | Iterable[bytes]
    ) -> httpx2.Response:
        return self.client.post(
            f"/v1/scans/{scan_id}/photos",
            params={"zone": zone},
            content=content,
            headers={**self.headers, "Content-Type": "image/jpeg"},
        )

    def upload_scan(self, photos: Mapping[str, bytes]) -> ScanUpload:
        scan = ScanUpload()
        for zone, content in photos.items():
            response = self.upload_photo(scan.id, zone, content).raise_for_status()
            scan.handles[zone] = response.json()["remoteHandle"]
        return scan

    def analyse_scan(self, scan: ScanUpload, **fields: object) -> httpx2.Response:
        return self.client.post(
            f"/v1/scans/{scan.id}/analyse",
            json={"handles": scan.handles, **fields},
            headers=self.headers,
        )

    def delete_scan(self, scan_id: str) -> httpx2.Response:
        return self.client.delete(f"/v1/scans/{scan_id}", headers=self.headers)

    def erase_data(self) -> httpx2.Response:
        return self.client.delete("/v1/device-data", headers=self.headers)


def extract_scores(response: httpx2.Response) -> dict[str, int]:
    return {zone["zone"]: zone["score"] for zone in response.raise_for_status().json()["zones"]}
