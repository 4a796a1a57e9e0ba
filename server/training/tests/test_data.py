import numpy as np
import pytest
from PIL import Image

from training.augmentation import crop_around_head
from training.imaging import blur_image, warp_image
from training.photos import list_head_photos, list_non_head_photos
from training.render_samples import match_coverage
from training.samples import Sample, parse_frame
from whorl.analysis import geometry
from whorl.analysis.resampling import Region
from whorl.analysis.signature import View

TEXTURE = blur_image(np.random.default_rng(0).integers(0, 256, (200, 200, 3), np.uint8), 1)
FRAME = np.array([[40.0, -8, 100], [8, 40, 90], [0, 0, 1]])


def test_training_split_excludes_validation_people(tmp_path):
    (tmp_path / "labels.csv").write_text(
        "file,person,view,norwood_level,split\na.jpg,a,top,2,train\nb.jpg,b,top,3,validation\n"
    )

    assert [photo.person for photo in list_head_photos(tmp_path, "train")] == ["a"]


def test_all_photos_of_a_non_head_subject_share_a_split(tmp_path):
    (tmp_path / "non_heads").mkdir()
    for name in ("cat_00", "cat_01", "dog_00", "dog_01"):
        (tmp_path / "non_heads" / f"{name}.jpg").touch()

    assert [path.stem for path in list_non_head_photos(tmp_path, "train")] == ["dog_00", "dog_01"]


@pytest.mark.parametrize(("facing", "expected_x"), [("left", 0.1), ("right", 0.9)])
def test_negative_x_of_a_labelled_frame_is_the_face(facing, expected_x):
    label = {"left": "10", "top": "0", "right": "90", "bottom": "60", "roll": "0", "facing": facing}

    assert parse_frame(label) @ (-1, 0, 1) == pytest.approx((expected_x, 0.3, 1))


def test_training_crop_matches_the_inference_crop():
    region = Region(Image.fromarray(TEXTURE), np.eye(3), (0, 0, 0))

    crop = warp_image(TEXTURE, FRAME @ geometry.create_viewport(96, 1.2), 96)

    assert np.abs(crop.astype(int) - region.extract_crop(FRAME, 96, 1.2)).max() <= 2


def test_tight_crop_keeps_the_frame_on_the_same_pixel():
    sample = Sample(TEXTURE, TEXTURE[..., 0], FRAME, View.TOP, score=0.5)

    cropped = crop_around_head(np.random.default_rng(0), sample)

    column, row = cropped.frame[:2, 2].astype(int)
    assert cropped.image[row, column].tolist() == TEXTURE[90, 100].tolist()


def test_tight_crop_of_a_frame_outside_the_image_is_not_empty():
    frame = geometry.create_translation(500, -500) @ FRAME
    sample = Sample(TEXTURE, TEXTURE[..., 0], frame, View.NO_HEAD, score=0)

    assert crop_around_head(np.random.default_rng(0), sample).alpha.shape == (1, 1)


def test_matched_coverage_averages_to_the_true_score():
    matched = match_coverage(np.array([0.9, 0.5, 0.1]), np.array([1.0, 1, 0]), score=0.6)

    assert matched[:2].mean() == pytest.approx(0.6, abs=0.002)
