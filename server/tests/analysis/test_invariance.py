import pytest
from PIL import Image, ImageEnhance, ImageOps

from whorl.analysis.types import Zone

WALL_COLOR = (190, 193, 184)


def move_to_corner(photo):
    frame = Image.new("RGB", (900, 675), (70, 90, 130))
    frame.paste(photo, (490, 150))
    return frame


CHANGES = {
    "roll": lambda photo: photo.rotate(20, Image.Resampling.BICUBIC, fillcolor=WALL_COLOR),
    "position": move_to_corner,
    "resolution": lambda photo: photo.resize((768, 1024)),
    "aspect_ratio": lambda photo: photo.resize((512, 512)),
    "lower_exposure": lambda photo: ImageEnhance.Brightness(photo).enhance(0.7),
    "higher_exposure": lambda photo: ImageEnhance.Brightness(photo).enhance(1.15),
    "white_balance": lambda photo: photo.convert("RGB", (1.1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0.85, 0)),
}


@pytest.mark.parametrize("change", CHANGES)
@pytest.mark.parametrize("zone", Zone)
def test_change_of_conditions_stays_below_a_trend(measure_photo, load_photo, zone, change):
    photo = load_photo(f"{zone}_thinning")

    changed = measure_photo(CHANGES[change](photo), zone)

    assert changed.score == pytest.approx(measure_photo(photo, zone).score, abs=2)


@pytest.mark.parametrize("zone", Zone)
def test_mirror_image_scores_within_one_point(measure_photo, load_photo, zone):
    photo = load_photo(f"{zone}_thinning")

    mirrored = measure_photo(ImageOps.mirror(photo), zone)

    assert mirrored.score == pytest.approx(measure_photo(photo, zone).score, abs=1)


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_any_roll_of_a_crown_stays_below_a_trend(measure_photo, load_photo, degrees):
    photo = load_photo("crown_thinning")

    rotated = measure_photo(photo.rotate(degrees, expand=True), Zone.CROWN)

    assert rotated.score == pytest.approx(measure_photo(photo, Zone.CROWN).score, abs=2)
