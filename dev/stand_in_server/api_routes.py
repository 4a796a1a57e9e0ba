"""The routes that the app calls."""

import asyncio
from contextlib import suppress
from uuid import uuid4

from fastapi import APIRouter, Request, Response, WebSocket, WebSocketDisconnect

from stand_in_server.canned_response import build_response
from stand_in_server.state import (
    CurrentDevice,
    CurrentSwitches,
    RequestKind,
    StoredObject,
    Switches,
)
from whorl.analysis.types import Zone
from whorl.api.dependencies import ScanId
from whorl.errors import ErrorCode, ServiceError
from whorl.models import AnalysisStatus
from whorl.schemas import AnalysisEvent, AnalysisRequest, PhotoUploadResponse

MALFORMED_BODY = '{"zones": [{"zone": "crown", "score":'

router = APIRouter(prefix="/v1")


async def apply_delay_and_refusal(switches: Switches, request_kind: RequestKind) -> None:
    if request_kind not in switches.affected_requests:
        return
    await asyncio.sleep(switches.delay_seconds)
    if switches.refusal_code:
        raise ServiceError(
            switches.refusal_code,
            "The refusalCode switch is set.",
            retry_after_seconds=switches.retry_after_seconds,
        )


def require_handles(request: AnalysisRequest, objects: dict[Zone, StoredObject]) -> None:
    for zone in Zone:
        if zone not in objects or objects[zone].remote_handle != request.handles.get_handle(zone):
            raise ServiceError(ErrorCode.HANDLE_NOT_FOUND, f"handles.{zone} is unknown.", zone=zone)


def require_usable_photos(request: AnalysisRequest, switches: Switches) -> None:
    zone = switches.unusable_zone
    if zone and zone not in (request.skip_quality_check_zones or []):
        raise ServiceError(
            ErrorCode.PHOTO_UNUSABLE,
            "The unusableZone switch is set.",
            zone=zone,
            rejection_reason=switches.rejection_reason,
        )


@router.post("/scans/{scanId}/photos")
async def upload_photo(
    request: Request, device: CurrentDevice, switches: CurrentSwitches, scan_id: ScanId, zone: Zone
) -> PhotoUploadResponse:
    content = await request.body()
    await apply_delay_and_refusal(switches, "upload")
    remote_handle = f"obj_{uuid4().hex}"
    device.objects_by_scan[scan_id][zone] = StoredObject(
        remote_handle=remote_handle, scan_id=scan_id, zone=zone, byte_count=len(content)
    )
    return PhotoUploadResponse(remote_handle=remote_handle)


@router.post("/scans/{scanId}/analyse")
async def analyse_scan(
    request: AnalysisRequest, device: CurrentDevice, switches: CurrentSwitches, scan_id: ScanId
) -> Response:
    require_handles(request, device.objects_by_scan[scan_id])
    await apply_delay_and_refusal(switches, "analyse")
    require_usable_photos(request, switches)
    if switches.is_malformed:
        return Response(MALFORMED_BODY, media_type="application/json")
    body = build_response(request, switches).model_dump_json()
    return Response(body, media_type="application/json")


@router.websocket("/scans/{scanId}/events")
async def stream_events(websocket: WebSocket, switches: CurrentSwitches) -> None:
    """Report the zones one by one over the duration of the delay, the first at once."""
    await websocket.accept()
    zones = list(Zone)
    # The app closes the socket as soon as it has the HTTP response.
    with suppress(WebSocketDisconnect):
        for count in range(1, len(zones) + 1):
            event = AnalysisEvent(status=AnalysisStatus.RUNNING, completed_zones=zones[:count])
            await websocket.send_text(event.model_dump_json())
            await asyncio.sleep(switches.delay_seconds / len(zones))
        await websocket.close()


@router.delete("/scans/{scanId}", status_code=204)
async def delete_scan(device: CurrentDevice, switches: CurrentSwitches, scan_id: ScanId) -> None:
    await apply_delay_and_refusal(switches, "delete")
    device.objects_by_scan.pop(scan_id, None)


@router.delete("/device-data", status_code=204)
async def delete_device_data(device: CurrentDevice, switches: CurrentSwitches) -> None:
    await apply_delay_and_refusal(switches, "delete")
    device.objects_by_scan.clear()
