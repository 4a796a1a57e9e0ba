from dataclasses import astuple

import numpy as np
import pytest
from PIL import Image, ImageFilter

from whorl.analysis.coverage import CoverageEstimate
from whorl.analysis.evidence import measure_regions
from whorl.analysis.geometry import create_rotation
from whorl.analysis.types import Zone


def create_estimate(covered_cells, zone_cells=np.s_[:]):
    coverage, zone_weights = np.zeros((2, 20, 20))
    coverage[covered_cells] = 1
    zone_weights[zone_cells] = 1
    return CoverageEstimate(0.5, coverage, zone_weights, view_logits=np.zeros(6))


def test_head_bounding_box_encloses_an_off_centre_cranium(measure_photo, load_photo):
    frame = Image.new("RGB", (1000, 1000), (190, 193, 184))
    frame.paste(load_photo("crown_sparse"), (600, 100))

    box = measure_photo(frame, Zone.CROWN).head_bounding_box

    assert astuple(box) == pytest.approx((0.65, 0.17, 0.28, 0.36), abs=0.04)


@pytest.mark.parametrize("zone", Zone)
def test_weighted_mean_of_the_coverage_map_is_the_score(measure_photo, load_photo, zone):
    result = measure_photo(load_photo(f"{zone}_thinning"), zone)

    mean = np.average(result.coverage_map.coverage, weights=result.coverage_map.zone_weights)

    assert mean == pytest.approx(result.score, abs=3)


def test_front_of_a_crown_is_towards_the_face():
    regions = measure_regions(create_estimate(np.s_[10:]), np.eye(3), Zone.CROWN)

    assert (regions.front, regions.centre, regions.back) == (100, 50, 0)


@pytest.mark.parametrize(("roll", "expected"), [(0, (100, 0)), (180, (0, 100))])
def test_left_and_right_are_the_sides_of_the_photo(roll, expected):
    regions = measure_regions(create_estimate(np.s_[:, :10]), create_rotation(roll), Zone.CROWN)

    assert (regions.left, regions.right) == expected


def test_front_of_a_temple_that_faces_right_is_on_the_right():
    estimate = create_estimate(np.s_[:, 16:], zone_cells=np.s_[:, 12:18])

    regions = measure_regions(estimate, np.eye(3), Zone.TEMPLES)

    assert astuple(regions) == (100, 0, 0, None, None)


def test_shadow_on_one_side_raises_light_imbalance(measure_photo, load_photo):
    pixels = load_photo("crown_sparse") * np.linspace(1, 0.1, 384)[:, None]

    result = measure_photo(Image.fromarray(pixels.astype(np.uint8)), Zone.CROWN)

    assert result.conditions.light_imbalance > 0.25


def test_soft_focus_lowers_sharpness(measure_photo, load_photo):
    photo = load_photo("crown_thinning")

    soft = measure_photo(photo.filter(ImageFilter.GaussianBlur(2)), Zone.CROWN)

    assert soft.conditions.sharpness < measure_photo(photo, Zone.CROWN).conditions.sharpness
