"""The facts that a summary states, and the default writer."""

from dataclasses import dataclass
from enum import StrEnum, auto

from whorl.analysis.types import Zone
from whorl.wording.filter import check_wording

TREND_THRESHOLD = 3
LARGE_DELTA = 10

BASELINE_SENTENCES = (
    "These scores show how much of each area your hair covers.",
    "Later scans are compared with them.",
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
        sentences = _describe_changes(facts.deltas)
    else:
        sentences = list(BASELINE_SENTENCES)
    if facts.less_reliable_zones:
        sentences.append(f"This time, {_name_scores(facts.less_reliable_zones)} less reliable.")
    elif _is_unusual_change(facts.deltas):
        sentences.append("A haircut, wet hair or different light can cause a change like this.")
    return check_wording(" ".join(sentences))


def _describe_changes(deltas: dict[Zone, int]) -> list[str]:
    steady_zones = [zone for zone, delta in deltas.items() if classify_trend(delta) is Trend.STEADY]
    clauses = [
        f"{_name_scores([zone])} {'up' if delta > 0 else 'down'} {abs(delta)} points"
        for zone, delta in deltas.items()
        if zone not in steady_zones
    ]
    sentences = [f"Since your last scan, {_join_phrases(clauses or ['little has changed'])}."]
    if steady_zones:
        sentences.append(f"{_name_scores(steady_zones).capitalize()} holding steady.")
    return sentences


def _is_unusual_change(deltas: dict[Zone, int]) -> bool:
    """Whether one zone moved by `LARGE_DELTA` or more, or every zone moved at once."""
    magnitudes = [abs(deltas.get(zone, 0)) for zone in Zone]
    return max(magnitudes) >= LARGE_DELTA or min(magnitudes) >= TREND_THRESHOLD


def _name_scores(zones: list[Zone]) -> str:
    """Return a sentence's subject and verb, such as "your crown score is"."""
    if len(zones) == len(Zone):
        return "all three scores are"
    names = _join_phrases([zone.value for zone in zones])
    return f"your {names} score is" if len(zones) == 1 else f"your {names} scores are"


def _join_phrases(phrases: list[str]) -> str:
    *leading, last = phrases
    return f"{', '.join(leading)} and {last}" if leading else last
