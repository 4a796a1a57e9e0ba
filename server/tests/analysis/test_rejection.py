import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter

from whorl.analysis.types import Zone


@pytest.mark.parametrize("density", ["dense", "thinning", "sparse"])
@pytest.mark.parametrize("zone", Zone)
def test_accepts_an_ordinary_photo(measure_photo, load_photo, zone, density):
    assert measure_photo(load_photo(f"{zone}_{density}"), zone).rejection_reason is None


@pytest.mark.parametrize("name", ["long_hair", "dark_skin", "dark_skin_bald", "blond"])
def test_accepts_other_hair_and_skin(measure_photo, load_photo, name):
    assert measure_photo(load_photo(f"crown_{name}"), Zone.CROWN).rejection_reason is None


def test_rejects_a_photo_without_a_head(measure_photo):
    photo = Image.new("RGB", (384, 512), (200, 196, 184))
    ImageDraw.Draw(photo).rectangle((90, 60, 280, 512), fill=(110, 80, 50))

    assert measure_photo(photo, Zone.CROWN).rejection_reason == "head_not_detected"


def test_rejects_a_dark_photo(measure_photo, load_photo):
    photo = ImageEnhance.Brightness(load_photo("crown_thinning")).enhance(0.08)

    assert measure_photo(photo, Zone.CROWN).rejection_reason == "underexposed"


def test_rejects_a_saturated_photo(measure_photo, load_photo):
    photo = ImageEnhance.Brightness(load_photo("crown_sparse")).enhance(4)

    assert measure_photo(photo, Zone.CROWN).rejection_reason == "overexposed"


def test_rejects_a_blurred_photo(measure_photo, load_photo):
    photo = load_photo("hairline_thinning").filter(ImageFilter.GaussianBlur(7))

    assert measure_photo(photo, Zone.HAIRLINE).rejection_reason == "blurred"


@pytest.mark.parametrize("direction", [(0, 1), (1, 0), (1, 1), (1, -1)])
def test_rejects_camera_shake_in_any_direction(measure_photo, load_photo, direction):
    pixels = np.asarray(load_photo("hairline_thinning"))
    exposures = [np.roll(pixels, np.multiply(direction, step), (0, 1)) for step in range(-12, 13)]
    photo = Image.fromarray(np.mean(exposures, axis=0).astype(np.uint8))

    assert measure_photo(photo, Zone.HAIRLINE).rejection_reason == "blurred"


@pytest.mark.parametrize(
    ("name", "zone"),
    [
        ("crown_thinning", Zone.TEMPLES),
        ("temples_thinning", Zone.CROWN),
        ("hairline_thinning", Zone.CROWN),
        ("crown_thinning", Zone.HAIRLINE),
        ("back", Zone.HAIRLINE),
    ],
)
def test_rejects_the_wrong_view(measure_photo, load_photo, name, zone):
    assert measure_photo(load_photo(name), zone).rejection_reason == "zone_not_visible"


def test_rejects_a_zone_that_is_cut_off(measure_photo, load_photo):
    photo = load_photo("hairline_thinning").crop((0, 150, 384, 512))

    assert measure_photo(photo, Zone.HAIRLINE).rejection_reason == "zone_not_visible"


def test_rejects_a_zone_under_a_cap(measure_photo, load_photo):
    photo = load_photo("hairline_thinning")
    ImageDraw.Draw(photo).chord((45, 25, 339, 415), 180, 360, fill=(40, 70, 150))

    assert measure_photo(photo, Zone.HAIRLINE).rejection_reason == "zone_not_visible"


@pytest.mark.filterwarnings("error")
@pytest.mark.parametrize("size", [(1, 1), (1024, 1), (1, 1024), (8, 8)])
def test_rejects_a_degenerate_size_without_a_numeric_warning(measure_photo, load_photo, size):
    photo = load_photo("crown_thinning").resize(size)

    assert measure_photo(photo, Zone.CROWN).rejection_reason is not None
