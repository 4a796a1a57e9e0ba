"""What the stand-in server holds for each device."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from pydantic import ConfigDict, NonNegativeFloat, PositiveInt

from whorl.analysis.types import RejectionReason, Zone
from whorl.errors import ErrorCode
from whorl.schemas import Percentage, Schema

RequestKind = Literal["upload", "analyse", "delete"]


class Scores(Schema):
    hairline: Percentage = 62
    crown: Percentage = 54
    temples: Percentage = 58


class Switches(Schema):
    model_config = ConfigDict(extra="forbid")

    scores: Scores = Scores()
    model_version: str | None = None
    """None repeats the request's `previousModelVersion`, so that scores stay comparable."""
    is_malformed: bool = False
    unusable_zone: Zone | None = None
    rejection_reason: RejectionReason = RejectionReason.BLURRED

    affected_requests: frozenset[RequestKind] = frozenset({"analyse"})
    """The requests that the delay and the refusal apply to."""
    delay_seconds: NonNegativeFloat = 0
    refusal_code: ErrorCode | None = None
    retry_after_seconds: PositiveInt | None = None


class StoredObject(Schema):
    remote_handle: str
    scan_id: UUID
    zone: Zone
    byte_count: int


@dataclass
class Device:
    switches: Switches | None = None
    objects_by_scan: defaultdict[UUID, dict[Zone, StoredObject]] = field(
        default_factory=lambda: defaultdict(dict)
    )


@dataclass
class ServerState:
    default_switches: Switches = field(default_factory=Switches)
    devices: defaultdict[UUID, Device] = field(default_factory=lambda: defaultdict(Device))


async def get_state(connection: HTTPConnection) -> ServerState:
    state: ServerState = connection.app.state.server_state
    return state


State = Annotated[ServerState, Depends(get_state)]


async def get_device(state: State, x_device_id: Annotated[UUID, Header()]) -> Device:
    return state.devices[x_device_id]


CurrentDevice = Annotated[Device, Depends(get_device)]


async def get_switches(state: State, device: CurrentDevice) -> Switches:
    return device.switches or state.default_switches


CurrentSwitches = Annotated[Switches, Depends(get_switches)]
