"""Parameters that routes share. Those without I/O are coroutines, which need no thread."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter
from fastapi import Depends, Header, Path
from fastapi.requests import HTTPConnection

from whorl.api.event_listener import EventListener
from whorl.api.rate_limiter import RateLimiter
from whorl.resources import Resources
from whorl.services.devices import hash_device_id


@dataclass(frozen=True)
class ApiContext:
    resources: Resources
    event_listener: EventListener
    rate_limiter: RateLimiter
    decoding_limiter: CapacityLimiter


async def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.state.context
    return context


async def get_device_hash(
    device_id: Annotated[
        UUID, Header(alias="X-Device-Id", description="The device's random ID, its only credential")
    ],
) -> str:
    """Hash the device ID on entry, so that no later code can store or log it."""
    return hash_device_id(device_id)


Context = Annotated[ApiContext, Depends(get_context)]
DeviceHash = Annotated[str, Depends(get_device_hash)]
ScanId = Annotated[UUID, Path(alias="scanId", description="The ID that the app gave the scan")]


def enforce_rate_limits(
    connection: HTTPConnection, context: Context, device_hash: DeviceHash
) -> None:
    # A Unix socket has no client address.
    address = connection.client.host if connection.client else "local"
    context.rate_limiter.count_request(device_hash, address)
