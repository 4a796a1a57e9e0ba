"""Agreement statistics. In a matrix of repeats, each row holds the scores of one subject."""

from collections.abc import Sequence
from itertools import combinations

import numpy as np
from scipy.stats import spearmanr

TREND_THRESHOLD = 3

Repeats = Sequence[Sequence[float]]


def calculate_rank_correlation(scores: Sequence[float], norwood_levels: Sequence[int]) -> float:
    """Return minus Spearman's rho, so that 1 means scores fall as the level rises."""
    return -float(spearmanr(scores, norwood_levels).statistic)


def calculate_pooled_deviation(repeats: Repeats) -> float:
    return float(np.sqrt(np.var(repeats, axis=1, ddof=1).mean()))


def calculate_intraclass_correlation(repeats: Repeats) -> float:
    """Return ICC(1,1)."""
    repeat_count = len(repeats[0])
    between = repeat_count * np.mean(repeats, axis=1).var(ddof=1)
    within = calculate_pooled_deviation(repeats) ** 2
    return float((between - within) / (between + (repeat_count - 1) * within))


def calculate_percentage(outcomes: Sequence[bool]) -> float:
    return 100 * sum(outcomes) / len(outcomes)


def calculate_false_trend_percentage(repeats: Repeats) -> float:
    pairs = [pair for scores in repeats for pair in combinations(scores, 2)]
    return calculate_percentage([abs(first - second) >= TREND_THRESHOLD for first, second in pairs])
