"""Conversion of a phone's JPEG into the stored form: upright, sRGB, 1024 px, no metadata."""

import struct
from io import BytesIO

import filetype
from PIL import ExifTags, Image, ImageCms

from whorl.errors import ErrorCode, ServiceError
from whorl.jpeg_metadata import strip_metadata

# The largest photo that a 50-megapixel camera saves.
MAX_PIXEL_COUNT = 8192 * 6144
MAX_EDGE_PIXELS = 1024
STORED_JPEG_QUALITY = 90
SRGB_PROFILE_NAMES = ("sRGB", "sRGB IEC61966-2.1")
IMAGE_MODE_BY_COLOUR_SPACE = {"RGB ": "RGB", "GRAY": "L", "CMYK": "CMYK"}
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Pillow has no single exception type for a malformed file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, IndexError, ImageCms.PyCMSError)


def normalise_photo(content: bytes) -> bytes:
    """Return the JPEG to store for `content`, or raise a `ServiceError` that names the defect."""
    _require_jpeg(content)
    try:
        original = _read_header(content)
        # The app's own uploads need no conversion.
        stripped = None if _needs_conversion(original) else strip_metadata(content)
        if stripped is None:
            return _encode_jpeg(_convert_to_srgb(_decode_upright(original)))
        _require_decodable(stripped)
        return stripped
    except Image.DecompressionBombError as error:
        raise ServiceError(
            ErrorCode.IMAGE_TOO_LARGE, "The photo exceeds the limit of 50 megapixels."
        ) from error
    except DECODING_ERRORS as error:
        raise ServiceError(
            ErrorCode.INVALID_IMAGE, "The JPEG's image data or ICC profile is truncated or corrupt."
        ) from error


def decode_stored_photo(content: bytes) -> Image.Image:
    """Decode the output of `normalise_photo`."""
    image = _read_header(content)
    image.load()
    return image


def _require_jpeg(content: bytes) -> None:
    if not content:
        raise ServiceError(ErrorCode.INVALID_IMAGE, "The photo is empty (0 bytes).")
    file_type = filetype.guess(content)
    if file_type is None:
        raise ServiceError(
            ErrorCode.UNSUPPORTED_IMAGE_FORMAT, "The photo's format is unknown; expected JPEG."
        )
    if file_type.mime != "image/jpeg":
        raise ServiceError(
            ErrorCode.UNSUPPORTED_IMAGE_FORMAT,
            f"The photo's format is {file_type.extension.upper()}; expected JPEG.",
        )


def _require_decodable(content: bytes) -> None:
    """Decode at the smallest scale. `Image.verify` would accept a truncated file."""
    image = _read_header(content)
    image.draft("L", (1, 1))
    image.load()


def _read_header(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=["JPEG"])
    # Pillow's own limit is 179 megapixels.
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    return image


def _needs_conversion(image: Image.Image) -> bool:
    return (
        image.mode != "RGB"
        or max(image.size) > MAX_EDGE_PIXELS
        or _find_transposition(image) is not None
        or _find_non_srgb_profile(image) is not None
    )


def _find_transposition(image: Image.Image) -> Image.Transpose | None:
    """`ImageOps.exif_transpose` also rewrites the other tags, and raises if one is malformed."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, struct.error):
        # Viewers show a photo with an unreadable EXIF header without rotating it.
        return None
    return TRANSPOSITION_BY_ORIENTATION.get(orientation)


def _find_non_srgb_profile(image: Image.Image) -> ImageCms.ImageCmsProfile | None:
    if not image.info.get("icc_profile"):
        return None
    profile = ImageCms.ImageCmsProfile(BytesIO(image.info["icc_profile"]))
    # Editors that convert a photo to greyscale or CMYK can leave its RGB profile attached.
    if IMAGE_MODE_BY_COLOUR_SPACE.get(profile.profile.xcolor_space) != image.mode:
        return None
    return (
        None if ImageCms.getProfileDescription(profile).strip() in SRGB_PROFILE_NAMES else profile
    )


def _decode_upright(original: Image.Image) -> Image.Image:
    scale = min(1, MAX_EDGE_PIXELS / max(original.size))
    size = (max(1, round(original.width * scale)), max(1, round(original.height * scale)))
    # `draft` lets the decoder skip detail, so that no full-size bitmap is allocated.
    original.draft(None, size)
    image = original.resize(size, Image.Resampling.LANCZOS)
    transposition = _find_transposition(original)
    return image if transposition is None else image.transpose(transposition)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = _find_non_srgb_profile(image)
    if profile is None:
        return image.convert("RGB")
    transform = ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), image.mode, "RGB")
    return transform.apply(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    # Pillow copies the JPEG comment from `info` into the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY)
    return output.getvalue()
