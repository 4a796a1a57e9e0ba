"""The routes that tests and the control panel call."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from stand_in_server.state import CurrentDevice, State, StoredObject, Switches

router = APIRouter(prefix="/control")


@router.put("/switches", status_code=204)
async def replace_switches(
    switches: Switches, state: State, x_device_id: Annotated[UUID | None, Header()] = None
) -> None:
    """Without `X-Device-Id`, the switches apply to every device that has none of its own."""
    if x_device_id is None:
        state.default_switches = switches
    else:
        state.devices[x_device_id].switches = switches


@router.get("/objects")
async def list_objects(device: CurrentDevice) -> list[StoredObject]:
    return [
        stored_object
        for objects in device.objects_by_scan.values()
        for stored_object in objects.values()
    ]
