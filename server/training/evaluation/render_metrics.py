"""Measurements on rendered people, whose true coverage is known."""

from collections import defaultdict
from collections.abc import Iterator

import numpy as np

from training.evaluation import statistics
from training.evaluation.metric import Metric
from training.evaluation.render_series import Series
from training.evaluation.scored_photos import measure_pixels
from whorl.analysis.types import Measurement, Scorer, Zone


def measure_series(scorer: Scorer, series: Series) -> list[Measurement]:
    return [measure_pixels(scorer, image, series.zone) for image in series.images]


def score_series(scorer: Scorer, series: Series) -> list[int]:
    return [result.score for result in measure_series(scorer, series)]


def measure_accuracy(scorer: Scorer, all_series: list[Series]) -> Iterator[Metric]:
    errors, rejections, errors_by_group = [], [], defaultdict(list)
    for series in all_series:
        (result,) = measure_series(scorer, series)
        errors.append(result.score - series.true_scores[0])
        rejections.append(result.rejection_reason is not None)
        for attribute, group in {**series.groups, "zone": series.zone}.items():
            errors_by_group[f"{attribute} {group}"].append(errors[-1])
    yield Metric("Rendered heads: MAE", np.abs(errors).mean(), maximum=4)
    rejected_percentage = statistics.calculate_percentage(rejections)
    yield Metric("Rendered heads: rejected %", rejected_percentage, maximum=2)
    for group, group_errors in sorted(errors_by_group.items()):
        name = f"Bias, {group} (n {len(group_errors)}, MAE {np.abs(group_errors).mean():.1f})"
        yield Metric(name, float(np.mean(group_errors)), -3, 3)


def measure_sensitivity(scorer: Scorer, all_series: list[Series]) -> Iterator[Metric]:
    falls = -np.diff([score_series(scorer, series) for series in all_series])
    true_falls = -np.diff([series.true_scores for series in all_series])
    detected_percentage = 100 * (falls >= statistics.TREND_THRESHOLD).mean()
    yield Metric("Sensitivity: falls of 3 or more %", detected_percentage, minimum=90)
    yield Metric("Sensitivity: measured over true change", falls.sum() / true_falls.sum(), 0.8, 1.2)


def measure_repeatability(scorer: Scorer, all_series: list[Series]) -> Iterator[Metric]:
    repeats = [score_series(scorer, series) for series in all_series]
    yield Metric("Rendered retake SD", statistics.calculate_pooled_deviation(repeats), maximum=1.5)
    yield Metric("Rendered false trend %", statistics.calculate_false_trend_percentage(repeats))


def measure_long_hair(scorer: Scorer, all_series: list[Series]) -> Iterator[Metric]:
    scores, acceptances, parting_falls = [], [], []
    for series in all_series:
        results = measure_series(scorer, series)
        scores.append(results[0].score)
        acceptances += [result.rejection_reason is None for result in results]
        if series.zone == Zone.CROWN:
            parting_falls.append(results[1].score < results[0].score)
    yield Metric("Long hair: scored %", statistics.calculate_percentage(acceptances), minimum=98)
    yield Metric("Long hair: lowest score of a full head", min(scores), minimum=70)
    fall_percentage = statistics.calculate_percentage(parting_falls)
    yield Metric("Long hair: a wider parting lowers the score %", fall_percentage, minimum=100)
