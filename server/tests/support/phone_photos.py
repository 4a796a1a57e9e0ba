"""One image, saved in each of the ways that phones and editors save a JPEG."""

import struct
from functools import partial
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from tests.support.factories import encode_image

# The transposition that a viewer undoes for each EXIF orientation.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB"))

encode_jpeg = partial(encode_image, quality=92)


def create_display_p3_profile():
    """Display P3 is sRGB's white point and tone curve with other primaries."""
    profile = bytearray(SRGB_PROFILE.tobytes())
    for tag, colorant in DISPLAY_P3_COLORANTS.items():
        (data_offset,) = struct.unpack_from(">I", profile, profile.index(tag) + len(tag))
        struct.pack_into(">3i", profile, data_offset + 8, *(round(v * 65536) for v in colorant))
    return ImageCms.ImageCmsProfile(BytesIO(profile))


def encode_with_orientation(image, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_jpeg(image.transpose(TRANSPOSITION_BY_ORIENTATION[orientation]), exif=exif)


def encode_as_display_p3(image):
    profile = create_display_p3_profile()
    converted = ImageCms.profileToProfile(image, SRGB_PROFILE, profile)
    return encode_jpeg(converted, icc_profile=profile.tobytes())


def encode_at_48_megapixels(image):
    scale = (48_000_000 / (image.width * image.height)) ** 0.5
    return encode_jpeg(image.resize((round(image.width * scale), round(image.height * scale))))


PHONE_ENCODERS = {
    **{
        f"orientation-{orientation}": partial(encode_with_orientation, orientation=orientation)
        for orientation in TRANSPOSITION_BY_ORIENTATION
    },
    "progressive": partial(encode_jpeg, progressive=True),
    "cmyk": lambda image: encode_jpeg(image.convert("CMYK")),
    "display-p3": encode_as_display_p3,
    "motion-photo": lambda image: encode_jpeg(image) + b"\x00\x00\x00\x18ftypmp42" + bytes(4096),
    "gain-map": lambda image: encode_jpeg(
        image, "MPO", save_all=True, append_images=[Image.new("L", (16, 16))]
    ),
    "48-megapixels": encode_at_48_megapixels,
}
