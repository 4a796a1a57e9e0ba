from dataclasses import replace

import pytest

from tests.support.factories import EVEN_COVERAGE, GOOD_CONDITIONS, create_measurement
from whorl.analysis.types import RejectionReason, Zone
from whorl.wording.observations import write_observations


def observe_coverage(zone=Zone.CROWN, **regions):
    measurement = create_measurement(regional_coverage=replace(EVEN_COVERAGE, **regions))
    return write_observations(zone, measurement)


@pytest.mark.parametrize(
    ("zone", "region", "expected"),
    [
        (Zone.HAIRLINE, "front", "along the front edge of the hairline"),
        (Zone.HAIRLINE, "centre", "just behind the front edge of the hairline"),
        (Zone.HAIRLINE, "back", "further back from the hairline"),
        (Zone.CROWN, "front", "towards the front of the crown"),
        (Zone.CROWN, "centre", "in the middle of the crown"),
        (Zone.CROWN, "back", "towards the back of the crown"),
        (Zone.TEMPLES, "front", "at the front of the temple"),
        (Zone.TEMPLES, "centre", "in the middle of the temple"),
        (Zone.TEMPLES, "back", "towards the back of the temple"),
    ],
)
def test_region_with_10_points_less_coverage_is_named(zone, region, expected):
    assert observe_coverage(zone, **{region: 50})[0] == f"Scalp shows most {expected}."


def test_regional_difference_under_10_points_is_not_named():
    assert observe_coverage(front=51)[0].startswith("Coverage is about the same")


def test_no_region_is_singled_out_when_all_are_well_covered():
    assert observe_coverage(front=82, centre=95, back=99)[0].startswith("Hair covers most")


def test_no_region_is_singled_out_when_scalp_shows_in_all():
    assert observe_coverage(front=2, centre=5, back=20)[0].startswith("Scalp shows across most")


@pytest.mark.parametrize("side", ["left", "right"])
def test_side_with_less_coverage_is_named(side):
    assert observe_coverage(**{side: 50})[1] == f"More scalp shows on the {side} side of the photo."


def test_sides_are_not_compared_in_a_photo_of_one_side():
    observations = observe_coverage(Zone.TEMPLES, left=None, right=None)

    assert observations == ["Coverage is about the same from the front of this area to the back."]


@pytest.mark.parametrize(
    ("conditions", "expected_start"),
    [
        ({"sharpness": 0.3}, "The photo is not quite sharp."),
        ({"brightness": 0.3}, "The photo is on the dark side."),
        ({"clipped_fraction": 0.1}, "There is some glare."),
        ({"light_imbalance": 0.3}, "One side is more brightly lit."),
        ({"head_size": 0.3}, "Your head is small in the frame."),
        ({"head_offset": 0.3}, "Your head is off-centre."),
    ],
)
def test_photo_condition_worth_fixing_is_named(conditions, expected_start):
    measurement = create_measurement(conditions=replace(GOOD_CONDITIONS, **conditions))

    assert write_observations(Zone.CROWN, measurement)[2].startswith(expected_start)


def test_unusable_photo_gets_a_caveat_instead_of_regional_detail():
    measurement = create_measurement(rejection_reason=RejectionReason.ZONE_NOT_VISIBLE)

    assert write_observations(Zone.CROWN, measurement) == [
        "This photo was hard to measure, so its score is less reliable."
    ]
