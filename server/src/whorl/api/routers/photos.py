"""Photo upload."""

from anyio import to_thread
from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from whorl.analysis.types import Zone
from whorl.api.dependencies import ApiContext, Context, DeviceHash, ScanId, enforce_rate_limits
from whorl.api.error_handlers import describe_error_responses
from whorl.errors import ErrorCode, ServiceError
from whorl.images import normalise_photo
from whorl.schemas import PhotoUploadResponse
from whorl.services.devices import BoundDevice, bind_device
from whorl.services.photos import store_photo

MAX_PHOTO_BODY_BYTES = 10 * 1024 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand: FastAPI would read a declared body before the request binds to its device.
REQUEST_BODY = {
    "required": True,
    "content": {
        "image/jpeg": {"schema": BINARY_SCHEMA},
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"photo": BINARY_SCHEMA},
                "required": ["photo"],
            }
        },
    },
}

router = APIRouter()


@router.post(
    "/v1/scans/{scanId}/photos",
    max_body_size=MAX_PHOTO_BODY_BYTES,
    responses=describe_error_responses(404, 410, 413, 415, 422, 429, 503),
    openapi_extra={"requestBody": REQUEST_BODY},
)
async def upload_photo(
    request: Request, context: Context, device_hash: DeviceHash, scan_id: ScanId, zone: Zone
) -> PhotoUploadResponse:
    """Store a JPEG of at most 10 MB and 50 megapixels, replacing the zone's previous photo."""
    device = await to_thread.run_sync(_admit_upload, request, context, device_hash)
    original = await _read_photo(request)
    photo = await to_thread.run_sync(normalise_photo, original, limiter=context.decoding_limiter)
    handle = await to_thread.run_sync(store_photo, context.resources, device, scan_id, zone, photo)
    return PhotoUploadResponse(remote_handle=handle)


def _admit_upload(request: Request, context: ApiContext, device_hash: str) -> BoundDevice:
    """One call, so that on a busy server a later erase cannot get a thread between the steps."""
    enforce_rate_limits(request, context, device_hash)
    return bind_device(context.resources.engine, device_hash)


async def _read_photo(request: Request) -> bytes:
    if not request.headers.get("Content-Type", "").lower().startswith("multipart/form-data"):
        return await request.body()
    async with request.form() as form:
        photo = form.get("photo")
        if not isinstance(photo, UploadFile):
            raise ServiceError(
                ErrorCode.INVALID_REQUEST, "The multipart body has no file field named photo."
            )
        return await photo.read()
