import pytest

from tests.support.factories import create_summary_facts
from whorl.wording.summary import write_default_summary


def summarise_deltas(**facts):
    return write_default_summary(create_summary_facts(**facts))


def test_first_scan_is_described_as_a_starting_point():
    assert summarise_deltas() == (
        "These scores show how much of each area your hair covers. "
        "Later scans are compared with them."
    )


@pytest.mark.parametrize(
    ("delta", "expected"),
    [(3, "up 3 points"), (2, "holding steady"), (-2, "holding steady"), (-3, "down 3 points")],
)
def test_change_is_described_from_a_delta_of_3(delta, expected):
    assert summarise_deltas(crown=delta).endswith(f"crown score is {expected}.")


def test_three_steady_zones_are_described_together():
    assert summarise_deltas(hairline=0, crown=1, temples=-2) == (
        "Since your last scan, little has changed. All three scores are holding steady."
    )


def test_changed_zones_come_before_steady_zones():
    assert summarise_deltas(hairline=0, crown=4, temples=1) == (
        "Since your last scan, your crown score is up 4 points. "
        "Your hairline and temples scores are holding steady."
    )


def test_each_direction_is_described_in_a_mixed_scan():
    assert summarise_deltas(hairline=-5, crown=4, temples=1) == (
        "Since your last scan, your hairline score is down 5 points "
        "and your crown score is up 4 points. Your temples score is holding steady."
    )


@pytest.mark.parametrize("deltas", [{"crown": -10}, {"hairline": 3, "crown": 3, "temples": 3}])
def test_unusual_change_names_other_explanations(deltas):
    assert summarise_deltas(**deltas).endswith("different light can cause a change like this.")


def test_zone_scored_despite_its_quality_check_is_called_less_reliable():
    summary = summarise_deltas(crown=4, less_reliable_zones=["crown"])

    assert summary.endswith("This time, your crown score is less reliable.")
