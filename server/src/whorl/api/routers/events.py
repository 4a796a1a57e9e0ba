"""Progress of a scan's analysis over a WebSocket."""

import asyncio
from contextlib import suppress
from typing import Annotated

import anyio
from anyio import to_thread
from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect

from whorl.analysis.types import Zone
from whorl.api.dependencies import ApiContext, Context, DeviceHash, ScanId, enforce_rate_limits
from whorl.models import AnalysisStatus
from whorl.schemas import AnalysisEvent
from whorl.services.analyses import find_latest_status
from whorl.services.scans import get_scan_row_id

SOCKET_TIMEOUT_SECONDS = 60

router = APIRouter(dependencies=[Depends(enforce_rate_limits)])


def resolve_scan(context: Context, device_hash: DeviceHash, scan_id: ScanId) -> int:
    with context.resources.engine.begin() as connection:
        return get_scan_row_id(connection, device_hash, scan_id)


@router.websocket("/v1/scans/{scanId}/events")
async def stream_events(
    websocket: WebSocket, context: Context, scan_row_id: Annotated[int, Depends(resolve_scan)]
) -> None:
    """Send an `AnalysisEvent` per step, and close after a final one."""
    # Subscribing before the handshake completes means that the client misses no later event.
    with context.event_listener.subscribe_to_scan(scan_row_id) as events:
        initial_event = await _find_initial_event(context, scan_row_id)
        if initial_event is not None and events.empty():
            events.put_nowait(initial_event)
        await websocket.accept()
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_send_events, websocket, events)
            await _wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


async def _find_initial_event(context: ApiContext, scan_row_id: int) -> AnalysisEvent | None:
    status = await to_thread.run_sync(find_latest_status, context.resources.engine, scan_row_id)
    # After a failure the client connects in order to follow its retry.
    if status is None or status is AnalysisStatus.FAILED:
        return None
    completed_zones = list(Zone) if status is AnalysisStatus.COMPLETE else []
    return AnalysisEvent(status=status, completed_zones=completed_zones)


async def _send_events(websocket: WebSocket, events: asyncio.Queue[AnalysisEvent]) -> None:
    # The app closes the socket as soon as it has the HTTP response, possibly during a send.
    with suppress(WebSocketDisconnect):
        with anyio.move_on_after(SOCKET_TIMEOUT_SECONDS):
            while True:
                event = await events.get()
                await websocket.send_text(event.model_dump_json())
                if event.status.is_final:
                    break
        await websocket.close()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    message = await websocket.receive()
    while message["type"] != "websocket.disconnect":
        message = await websocket.receive()
