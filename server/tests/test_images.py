import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factories import create_photo, encode_image
from tests.support.phone_photos import PHONE_ENCODERS, SRGB_PROFILE
from whorl.errors import ServiceError
from whorl.images import decode_stored_photo, normalise_photo

MARKER_COLOUR = (220, 60, 40)
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def create_marked_image():
    """Return a portrait image with `MARKER_COLOUR` in its top-left quadrant only."""
    image = Image.new("RGB", (768, 1024), "grey")
    image.paste(MARKER_COLOUR, (0, 0, 384, 512))
    return image


def declare_dimensions(photo, width, height):
    """Overwrite the size in the JPEG frame header, leaving the pixel data as it is."""
    size_offset = photo.index(b"\xff\xc0") + 5
    return photo[:size_offset] + struct.pack(">HH", height, width) + photo[size_offset + 4 :]


@pytest.mark.parametrize("encoding", PHONE_ENCODERS)
def test_phone_photo_is_stored_upright_and_in_srgb(encoding):
    image = decode_stored_photo(normalise_photo(PHONE_ENCODERS[encoding](create_marked_image())))

    assert image.size == (768, 1024)
    assert image.getpixel((100, 100)) == pytest.approx(MARKER_COLOUR, abs=4)


def test_small_photo_is_not_upscaled():
    assert decode_stored_photo(normalise_photo(create_photo(size=(48, 64)))).size == (48, 64)


def test_very_narrow_photo_keeps_one_row_of_pixels():
    assert decode_stored_photo(normalise_photo(create_photo(size=(9000, 1)))).size == (1024, 1)


def test_orientation_is_applied_when_another_exif_tag_is_malformed():
    orientation_entry = struct.pack(">HHIHH", ExifTags.Base.Orientation, 3, 1, 6, 0)
    resolution_as_text_entry = struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    header = b"Exif\x00\x00MM" + struct.pack(">HIH", 42, 8, 2)
    exif = header + orientation_entry + resolution_as_text_entry + bytes(4)

    image = decode_stored_photo(normalise_photo(create_photo(size=(48, 64), exif=exif)))

    assert image.size == (64, 48)


@pytest.mark.parametrize("exif", [b"Exif\0\0MM\0*", b"Exif\0\0not a TIFF header"])
def test_photo_with_an_unreadable_exif_header_is_stored_unrotated(exif):
    # Without a resolution, Pillow reads the EXIF data while opening and discards the error.
    content = create_photo(size=(48, 64), exif=exif, dpi=(72, 72))

    assert decode_stored_photo(normalise_photo(content)).size == (48, 64)


def test_greyscale_photo_with_a_leftover_rgb_profile_is_stored_as_rgb():
    content = encode_image(Image.new("L", (8, 8), 128), icc_profile=SRGB_PROFILE.tobytes())

    assert decode_stored_photo(normalise_photo(content)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("options", [{}, {"restart_marker_rows": 1}, {"optimize": True}])
def test_photo_that_needs_no_conversion_is_stored_without_loss(options):
    content = encode_image(Image.effect_noise((64, 64), 50).convert("RGB"), **options)

    stored_image = decode_stored_photo(normalise_photo(content))

    assert stored_image.tobytes() == Image.open(BytesIO(content)).tobytes()


@pytest.mark.parametrize("options", [{}, {"progressive": True}, {"size": (2000, 100)}])
def test_exif_xmp_comments_and_trailing_data_are_removed(options):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = create_photo(exif=exif, xmp=b"private", comment="private", **options) + b"private"
    assert content.count(b"private") == 4

    assert b"private" not in normalise_photo(content)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "GIF", "BMP", "AVIF", "PDF"])
def test_another_format_is_named_in_the_error(image_format):
    with pytest.raises(ServiceError, match=f"format is {image_format}; expected JPEG"):
        normalise_photo(encode_image(Image.new("RGB", (8, 8)), image_format))


def test_heic_is_named_in_the_error():
    with pytest.raises(ServiceError, match="format is HEIC; expected JPEG"):
        normalise_photo(HEIC_HEADER)


def test_text_is_rejected_as_an_unknown_format():
    with pytest.raises(ServiceError, match="format is unknown"):
        normalise_photo(b'{"uri": "file:///photo.jpg"}')


@pytest.mark.parametrize("byte_count", [10, 400, 5000])
def test_truncated_jpeg_is_rejected(byte_count):
    with pytest.raises(ServiceError, match="truncated or corrupt"):
        normalise_photo(encode_image(create_marked_image())[:byte_count])


@pytest.mark.parametrize("size", [(8193, 6144), (60_000, 60_000)])
def test_photo_over_50_megapixels_is_rejected_from_its_header(size):
    with pytest.raises(ServiceError, match="exceeds the limit of 50 megapixels"):
        normalise_photo(declare_dimensions(create_photo(), *size))
