"""Conversion of a phone's JPEG into the stored form: upright, sRGB, 1024 px, no metadata."""

from io import BytesIO

import filetype
from PIL import Image, ImageCms, ImageOps

from whorl.errors import ErrorCode, ServiceError

MAX_PIXEL_COUNT = 50 * 1024 * 1024
MAX_EDGE_PIXELS = 1024
STORED_JPEG_QUALITY = 90
IMAGE_MODE_BY_COLOUR_SPACE = {"RGB ": "RGB", "GRAY": "L", "CMYK": "CMYK"}


def normalise_photo(content: bytes) -> bytes:
    """Return the JPEG to store for `content`, or raise a `ServiceError` that names the defect."""
    _require_jpeg(content)
    try:
        image = _decode_downscaled(content)
        ImageOps.exif_transpose(image, in_place=True)
        image = _convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise ServiceError(
            ErrorCode.IMAGE_TOO_LARGE, "The photo exceeds the limit of 50 megapixels."
        ) from error
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise ServiceError(
            ErrorCode.INVALID_IMAGE, "The photo is a truncated or corrupt JPEG file."
        ) from error

    # Pillow copies the JPEG comment from `info` into the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY)
    return output.getvalue()


def decode_stored_photo(content: bytes) -> Image.Image:
    """Decode the output of `normalise_photo`."""
    image = Image.open(BytesIO(content), formats=["JPEG"])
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


def _decode_downscaled(content: bytes) -> Image.Image:
    # `open` reads the header only. Pillow's own limit is 179 megapixels.
    image = Image.open(BytesIO(content), formats=["JPEG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # `reducing_gap` lets the decoder skip detail, so that no full-size bitmap is allocated.
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), Image.Resampling.LANCZOS, reducing_gap=1.0)
    image.load()
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if not image.info.get("icc_profile"):
        return image.convert("RGB")
    profile = ImageCms.ImageCmsProfile(BytesIO(image.info["icc_profile"]))
    # Editors that convert a photo to greyscale or CMYK can leave its RGB profile attached.
    if IMAGE_MODE_BY_COLOUR_SPACE.get(profile.profile.xcolor_space) != image.mode:
        return image.convert("RGB")
    transform = ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), image.mode, "RGB")
    return transform.apply(image)
