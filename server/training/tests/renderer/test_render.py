from dataclasses import replace

import numpy as np
import pytest
from scipy.ndimage import center_of_mass

from training.renderer import Background, Loss, render_head


def test_same_person_and_shot_give_the_same_image(build_person, build_shot):
    first = render_head(build_person(), build_shot())
    second = render_head(build_person(), build_shot())

    assert np.array_equal(first.image, second.image)


def test_image_has_the_size_of_the_framing(build_person, build_shot):
    assert render_head(build_person(), build_shot()).image.shape == (128, 96, 3)


def test_background_does_not_show_where_alpha_is_opaque(build_person, build_shot):
    grey = render_head(build_person(), build_shot())
    red = render_head(build_person(), replace(build_shot(), background=Background((255, 0, 0))))

    difference = np.abs(grey.image.astype(int) - red.image)
    assert difference[grey.alpha > 0.9999].max() <= 1


def test_zone_mask_does_not_depend_on_the_hair(build_person, build_shot):
    full = render_head(build_person(), build_shot("hairline"))
    receded = render_head(build_person(Loss(recession=5)), build_shot("hairline"))

    assert np.array_equal(full.zone_mask, receded.zone_mask)


@pytest.mark.parametrize("zone", ["hairline", "crown", "temples"])
def test_zone_lies_on_the_scalp(build_person, build_shot, zone):
    render = render_head(build_person(), build_shot(zone))

    assert render.scalp_mask[render.zone_mask == 1].min() == 1


def test_back_view_has_no_zone(build_person, build_shot):
    render = render_head(build_person(), replace(build_shot(pitch=0), view="back"))

    assert not render.zone_mask.any()


@pytest.mark.parametrize(("yaw", "expected_sign"), [(80, -1), (-80, 1)])
def test_temple_is_left_of_the_center_at_positive_yaw(build_person, build_shot, yaw, expected_sign):
    render = render_head(build_person(), build_shot("temples", yaw=yaw))

    _, column = center_of_mass(render.zone_mask)
    assert np.sign(column - render.head_frame.center_x) == expected_sign


def test_positive_roll_turns_the_head_clockwise(build_person, build_shot):
    render = render_head(build_person(), build_shot("hairline", pitch=0, roll=30))

    _, column = center_of_mass(render.zone_mask)
    assert column - render.head_frame.center_x > 10


@pytest.mark.parametrize(("yaw", "expected_roll"), [(0, 10), (180, -170)])
def test_crown_frame_roll_follows_the_face(build_person, build_shot, yaw, expected_roll):
    render = render_head(build_person(), build_shot("crown", yaw=yaw, roll=10))

    assert render.head_frame.roll == pytest.approx(expected_roll, abs=0.01)


def test_head_frame_has_the_size_of_the_scalp_from_above(build_person, build_shot):
    render = render_head(build_person(), build_shot("crown", yaw=0, pitch=90))

    rows, columns = np.nonzero(render.scalp_mask)
    frame = render.head_frame
    assert (frame.width, frame.height) == pytest.approx((np.ptp(columns), np.ptp(rows)), rel=0.1)
