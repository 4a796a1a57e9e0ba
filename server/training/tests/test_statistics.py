import pytest

from training.evaluation import statistics
from training.evaluation.metric import Metric


def test_rank_correlation_is_1_when_scores_fall_with_level():
    assert statistics.calculate_rank_correlation([90, 40, 35], [2, 4, 7]) == pytest.approx(1)


def test_pooled_deviation_ignores_differences_between_subjects():
    assert statistics.calculate_pooled_deviation([[10, 12, 14], [80, 82, 84]]) == 2


def test_intraclass_correlation_is_the_one_way_form():
    # The mean squares are 8 between subjects and 2 within them.
    repeats = [[0, 2], [2, 4], [4, 6]]

    assert statistics.calculate_intraclass_correlation(repeats) == pytest.approx(0.6)


def test_false_trend_counts_a_difference_of_exactly_3():
    assert statistics.calculate_false_trend_percentage([[50, 53], [50, 52]]) == 50


def test_metric_above_its_maximum_is_reported_as_missed():
    line = Metric("Deviation", 0.81, maximum=0.8).format_line()

    assert line.split() == ["Deviation", "0.810", "<=", "0.8", "MISSED"]


def test_undefined_metric_is_not_met():
    assert not Metric("Correlation", float("nan"), minimum=0.88).is_met
