"""Deletion. It has no rate limit and needs no broker, so that neither can delay an erase."""

from fastapi import APIRouter

from whorl.api.dependencies import Context, DeviceHash, ScanId
from whorl.api.error_handlers import describe_error_responses
from whorl.services import deletion

router = APIRouter(responses=describe_error_responses(422, 503))


@router.delete("/v1/scans/{scanId}", status_code=204)
def delete_scan(context: Context, device_hash: DeviceHash, scan_id: ScanId) -> None:
    """Delete the scan's photos and results. Succeeds if there are none."""
    deletion.delete_scan(context.resources, device_hash, scan_id)


@router.delete("/v1/device-data", status_code=204)
def delete_device_data(context: Context, device_hash: DeviceHash) -> None:
    """Delete everything stored for the device. Succeeds if there is nothing."""
    deletion.delete_device_data(context.resources, device_hash)
