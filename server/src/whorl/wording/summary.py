"""The facts that a summary states, and the default writer."""

from dataclasses import dataclass
from enum import StrEnum, auto

from whorl.analysis.types import Zone
from whorl.wording.filter import check_wording

TREND_THRESHOLD = 3
LARGE_DELTA = 10

BASELINE_SENTENCES = (
    "These scores show how much of each area your hair covers in these photos.",
    "They are a starting point for later scans, and real change usually takes months to show.",
)
NEW_MODEL_SENTENCES = (
    "The way Whorl measures photos has been updated since your last scan, "
    "so these scores are not compared with earlier ones.",
    "They are a new starting point for later scans.",
)


class Trend(StrEnum):
    IMPROVING = auto()
    STEADY = auto()
    LOSING = auto()


@dataclass(frozen=True)
class SummaryFacts:
    """`deltas` holds only the zones whose previous score came from the same model version."""

    scores: dict[Zone, int]
    deltas: dict[Zone, int]
    less_reliable_zones: list[Zone]
    has_model_changed: bool


def classify_trend(delta: int) -> Trend:
    if delta >= TREND_THRESHOLD:
        return Trend.IMPROVING
    if delta <= -TREND_THRESHOLD:
        return Trend.LOSING
    return Trend.STEADY


def write_default_summary(facts: SummaryFacts) -> str:
    if facts.has_model_changed:
        sentences = list(NEW_MODEL_SENTENCES)
    elif facts.deltas:
        sentences = [_describe_changes(facts.deltas), _describe_significance(facts.deltas)]
    else:
        sentences = list(BASELINE_SENTENCES)
    if facts.less_reliable_zones:
        sentences.append(f"This time, {_name_scores(facts.less_reliable_zones)} less reliable.")
    return check_wording(" ".join(sentences))


def _describe_changes(deltas: dict[Zone, int]) -> str:
    steady_zones = [zone for zone, delta in deltas.items() if classify_trend(delta) is Trend.STEADY]
    clauses = [
        f"{_name_scores([zone])} {'up' if delta > 0 else 'down'} {abs(delta)} points"
        for zone, delta in deltas.items()
        if zone not in steady_zones
    ]
    if steady_zones:
        clauses.append(f"{_name_scores(steady_zones)} holding steady")
    return f"Since your last scan, {_join_phrases(clauses)}."


def _describe_significance(deltas: dict[Zone, int]) -> str:
    largest_delta = max(abs(delta) for delta in deltas.values())
    if largest_delta < TREND_THRESHOLD:
        return "Hair changes slowly, so it usually takes months for a difference to show."
    if largest_delta < LARGE_DELTA:
        return (
            "Light and styling can move a single scan by a few points, "
            "so the pattern over several months says more."
        )
    return (
        "A haircut, wet hair or different light can cause a change this size, "
        "so see whether your next scans agree."
    )


def _name_scores(zones: list[Zone]) -> str:
    """Return a sentence's subject and verb, such as "your crown score is"."""
    if len(zones) == len(Zone):
        return "all three scores are"
    names = _join_phrases([zone.value for zone in zones])
    return f"your {names} score is" if len(zones) == 1 else f"your {names} scores are"


def _join_phrases(phrases: list[str]) -> str:
    *leading, last = phrases
    return f"{', '.join(leading)} and {last}" if leading else last
